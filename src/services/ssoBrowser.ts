export type SsoBrowser = object;
