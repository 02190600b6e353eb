export const FakeMapSurface = () => null;
