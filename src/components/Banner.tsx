import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, message, action }: BannerProps) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
      <Text role="alert" variant="metadataStrong" color={text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="metadataStrong" color={text} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** A failed request, in a form or a sheet. */
export function ErrorBanner({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return <Banner tone="danger" icon="alert-circle-outline" message={message} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.control, paddingHorizontal: 14 },
  message: { flex: 1, paddingVertical: 13 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
