import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import {
  COMPACT_MAX_FONT_SCALE,
  FLING_SECONDS,
  floatingShadow,
  radii,
  spacing,
  useTheme,
} from '../../../theme';

const HEADER_HEIGHT = 52;
const DRAG_THRESHOLD = 8;
const ANIMATION = { duration: 220 };

export interface SheetPosition {
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** A sheet that stays over the map. Once it is expanded only its header drags, so its content can scroll. */
export function DraggableSheet({
  title,
  collapsedHeight,
  expandedHeight,
  isExpanded,
  onExpandedChange,
  children,
}: SheetPosition & { title: string; children: ReactNode }) {
  const { colors } = useTheme();
  const travel = expandedHeight - collapsedHeight;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(isExpanded ? 1 : 0, ANIMATION)), [progress, isExpanded]);
  useAndroidBack(useIsFocused() && isExpanded, () => onExpandedChange(false));

  const drag = Gesture.Pan()
    .withTestId('map-sheet-drag')
    .hitSlop(isExpanded ? { top: 0, height: HEADER_HEIGHT } : 0)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeY }) => progress.set(clamp(progress.get() - changeY / travel, 0, 1)))
    .onEnd(({ velocityY }) => {
      const shouldExpand = progress.get() - (velocityY * FLING_SECONDS) / travel > 0.5;
      progress.set(withTiming(shouldExpand ? 1 : 0, ANIMATION));
      scheduleOnRN(onExpandedChange, shouldExpand);
    });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * travel }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        onAccessibilityEscape={() => onExpandedChange(false)}
        style={[
          styles.sheet,
          { height: expandedHeight, backgroundColor: colors.surface },
          positionStyle,
        ]}
      >
        <Touchable
          aria-label={title}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          style={styles.header}
        >
          <View style={[styles.handle, { backgroundColor: colors.divider }]} />
          <Row>
            <Text
              variant="cardTitle"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.fill}
            >
              {title}
            </Text>
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color={colors.outline} />
          </Row>
        </Touchable>
        <View style={styles.fill}>{children}</View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    ...floatingShadow,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { minHeight: HEADER_HEIGHT, paddingTop: 8, paddingHorizontal: spacing.gutter, gap: 10 },
  handle: { alignSelf: 'center', width: 44, height: 5, borderRadius: radii.pill },
});
