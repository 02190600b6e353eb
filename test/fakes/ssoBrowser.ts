export const createFakeSsoBrowser = () => ({});
