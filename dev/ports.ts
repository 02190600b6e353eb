export const DEFAULT_API_PORT = 4000;
export const DEFAULT_EXPO_PORT = 8081;
