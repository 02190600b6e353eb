export const location = {} as never;
