import { Text } from './Text';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function Flag({ countryCode, size = 28 }: { countryCode: string; size?: number }) {
  const codePoints = [...countryCode].map(
    (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
  );
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.25 }}>
      {String.fromCodePoint(...codePoints)}
    </Text>
  );
}
