export interface MapSurfaceProps {
  label: string;
}
