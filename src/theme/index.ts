export {
  COMPACT_MAX_FONT_SCALE,
  FLING_SECONDS,
  floatingShadow,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from './metrics';
export { useTheme, type Theme, type Tone } from './theme';
export { fontAssets, fontFamilies, typography } from './typography';
