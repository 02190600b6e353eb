// SCAFFOLD
export const LocationSync = () => null;
