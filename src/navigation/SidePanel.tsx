import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { FLING_SECONDS, radii, useTheme } from '../theme';

const MAX_PANEL_WIDTH = 320;
const EDGE_WIDTH = 28;
const SWIPE_THRESHOLD = 12;

const SidePanelContext = createContext<{ openPanel(): void; closePanel(): void } | null>(null);

export function useSidePanel() {
  return useRequiredContext(SidePanelContext, 'SidePanel');
}

interface SidePanelProps {
  menu: ReactNode;
  /** False on detail screens, where the edge belongs to the back swipe. */
  isEdgeSwipeEnabled: boolean;
  children: ReactNode;
}

export function SidePanel({ menu, isEdgeSwipeEnabled, children }: SidePanelProps) {
  const { colors } = useTheme();
  const width = Math.min(MAX_PANEL_WIDTH, useWindowDimensions().width * 0.82);
  const [isOpen, setIsOpen] = useState(false);
  // Also true while the panel is being dragged open or is sliding shut.
  const [isVisible, setIsVisible] = useState(false);
  const progress = useSharedValue(0);

  const movePanel = useCallback(
    (shouldOpen: boolean) => {
      Keyboard.dismiss();
      setIsOpen(shouldOpen);
      setIsVisible(true);
      progress.set(
        withTiming(shouldOpen ? 1 : 0, { duration: 220 }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsVisible, shouldOpen);
        }),
      );
    },
    [progress],
  );
  const controls = useMemo(
    () => ({ openPanel: () => movePanel(true), closePanel: () => movePanel(false) }),
    [movePanel],
  );
  useAndroidBack(isOpen, controls.closePanel);

  // A tapped notification would otherwise open its incident under the panel.
  const navigation = useNavigation();
  useEffect(() => {
    if (isOpen) return navigation.addListener('state', controls.closePanel);
  }, [isOpen, navigation, controls]);

  const swipe = Gesture.Pan()
    .withTestId('side-panel-swipe')
    .enabled(isOpen || isEdgeSwipeEnabled)
    .hitSlop(isOpen ? 0 : { left: 0, width: EDGE_WIDTH })
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .onStart(() => scheduleOnRN(setIsVisible, true))
    .onChange(({ changeX }) => progress.set(clamp(progress.get() + changeX / width, 0, 1)))
    .onEnd(({ velocityX }) =>
      scheduleOnRN(movePanel, progress.get() + (velocityX * FLING_SECONDS) / width > 0.5),
    );
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }));

  return (
    <SidePanelContext value={controls}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View style={styles.container}>
          <View aria-hidden={isOpen} style={styles.container}>
            {children}
          </View>
          {isVisible && (
            <View
              role="dialog"
              aria-label="Menu"
              aria-modal={isOpen}
              aria-hidden={!isOpen}
              onAccessibilityEscape={controls.closePanel}
              style={[StyleSheet.absoluteFill, !isOpen && styles.closed]}
            >
              <Animated.View
                style={[
                  StyleSheet.absoluteFill,
                  { backgroundColor: colors.scrim, opacity: progress },
                ]}
              >
                <Pressable
                  role="button"
                  aria-label="Close menu"
                  onPress={controls.closePanel}
                  style={styles.container}
                />
              </Animated.View>
              <Animated.View
                style={[styles.panel, { width, backgroundColor: colors.surface }, panelStyle]}
              >
                {menu}
              </Animated.View>
            </View>
          )}
        </View>
      </GestureDetector>
    </SidePanelContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  closed: { pointerEvents: 'none' },
  panel: { flex: 1, borderTopRightRadius: radii.heroCard, borderBottomRightRadius: radii.heroCard },
});
