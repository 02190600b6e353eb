import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { floatingShadow, radii, spacing, useTheme, type Tone } from '../theme';
import { IconTile, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

interface Toast {
  title: string;
  message?: string;
  /** Shown before the text, usually an IconTile. */
  leading: ReactNode;
  onPress?: () => void;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast() {
  const showToast = useRequiredContext(ToastContext, 'ToastProvider');
  const showMessage = (icon: IconName, tone: Tone, title: string, message?: string) =>
    showToast({ title, message, leading: <IconTile name={icon} tone={tone} /> });

  return {
    showToast,
    showSuccess: (title: string, message?: string) =>
      showMessage('check-circle-outline', 'success', title, message),
    showError: (title: string, message?: string) =>
      showMessage('alert-circle-outline', 'danger', title, message),
  };
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.message ?? ''}`);
    const timer = setTimeout(
      () => setToast(null),
      toast.onPress ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress() {
    setToast(null);
    toast?.onPress?.();
  }

  const toastStyle = {
    top: insets.top + 4,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
  };
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInUp.duration(200)}
          style={[styles.toast, toastStyle]}
        >
          <Touchable onPress={handlePress} style={styles.content}>
            {toast.leading}
            <Column flex={1}>
              <Text variant="bodyStrong" numberOfLines={3}>
                {toast.title}
              </Text>
              {toast.message !== undefined && (
                <Text variant="metadata" numberOfLines={3}>
                  {toast.message}
                </Text>
              )}
            </Column>
          </Touchable>
          <IconButton
            icon="close"
            label="Dismiss"
            color={colors.secondaryText}
            onPress={() => setToast(null)}
          />
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...floatingShadow,
    position: 'absolute',
    left: spacing.cardGap,
    right: spacing.cardGap,
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: radii.card,
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: {
    flex: 1,
    padding: 12,
    paddingRight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
