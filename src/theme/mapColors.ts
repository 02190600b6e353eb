import { useTheme } from './theme';

const lightMapColors = {
  land: '#F2F0E6',
  water: '#CFE2F3',
  border: '#C9C4B2',
  road: '#FFFFFF',
  label: '#4B5563',
  circleFill: 'rgba(37, 99, 235, 0.16)',
  markerOutline: '#FFFFFF',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#283140',
  water: '#0A1220',
  border: '#4A5568',
  road: '#3A4557',
  label: '#B6BECB',
  circleFill: 'rgba(125, 176, 255, 0.2)',
  markerOutline: '#F3F4F6',
};

/** Small enough to fit in a marker's touch target, outside which Android clips it. */
export const markerShadow = { boxShadow: '0 1px 4px rgba(16, 20, 27, 0.35)' };

export function useMapColors(): MapColors {
  return useTheme().isDark ? darkMapColors : lightMapColors;
}
