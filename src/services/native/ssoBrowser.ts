export const ssoBrowser = {};
