import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme';
import type { Link } from './nodes';

const ICON_BY_SCHEME: Record<Link['scheme'], IconName> = {
  https: 'open-in-new',
  tel: 'phone',
  mailto: 'email-outline',
};

export function InlineLink({ url, children }: { url: string; children: ReactNode }) {
  const { colors } = useTheme();
  const { openLink } = useOpenLink();
  return (
    <NativeText
      role="link"
      onPress={() => openLink(url)}
      style={[styles.inline, { color: colors.primary }]}
    >
      {children}
    </NativeText>
  );
}

export function ButtonLink({ link: { url, label, scheme } }: { link: Link }) {
  const { fill, text } = useTheme().tones.primary;
  const { openLink } = useOpenLink();
  const isPhoneNumber = scheme === 'tel';

  return (
    <Touchable
      role="link"
      aria-label={isPhoneNumber ? `Call ${label}` : label}
      onPress={() => openLink(url)}
      style={[styles.button, isPhoneNumber && [styles.phoneButton, { backgroundColor: fill }]]}
    >
      <Icon name={ICON_BY_SCHEME[scheme]} size={18} color={text} />
      <Text variant="bodyStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inline: { textDecorationLine: 'underline' },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  phoneButton: { paddingHorizontal: 14, borderRadius: radii.control },
  label: { flexShrink: 1, minWidth: 0, fontSize: 14, lineHeight: 19 },
});
