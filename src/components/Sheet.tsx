import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, radii, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen and leaves scrolling to `children`, for a list. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet, open while it is rendered. iOS presents only one at a time. */
export function Sheet({ title, onClose, isFullHeight, footer, children }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);

  // KeyboardAvoidingView ignores a keyboard that is already open, which would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  // A Modal stays above every screen, so it would hide the incident of a tapped notification.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  const sheetStyle = {
    backgroundColor: colors.surface,
    marginTop: insets.top + spacing.gutter,
    paddingBottom: insets.bottom + spacing.gutter,
  };

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={FadeInDown.duration(180)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isFullHeight && styles.fill, sheetStyle]}
        >
          <Row style={styles.titleRow}>
            <Text role="heading" variant="sheetTitle" style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close sheet"
              color={colors.secondaryText}
              onPress={onClose}
            />
          </Row>
          {isFullHeight ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <Column gap={8} style={styles.footer}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...floatingShadow,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  titleRow: { paddingLeft: spacing.gutter, paddingRight: 6, paddingTop: 12, paddingBottom: 6 },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.cardGap },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
