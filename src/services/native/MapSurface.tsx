export const MapSurface = () => null;
