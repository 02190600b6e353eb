export const notifications = {} as never;
