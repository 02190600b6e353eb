import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

/** The app's icon: a beacon above a horizon. */
export function BrandMark({ size = 46 }: { size?: number }) {
  const { brand, onBrand } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={brand} />
      <G fill="none" stroke={onBrand} strokeWidth={3} strokeLinecap="round">
        <Path d="M11.9 16.5a14 14 0 0 1 24.2 0" opacity={0.5} />
        <Path d="M17.1 19.5a8 8 0 0 1 13.8 0" />
        <Path d="M9 37.5q15-10 30 0" />
      </G>
      <Circle cx={24} cy={24} r={3.2} fill={onBrand} />
    </Svg>
  );
}
