import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radii, spacing, useTheme } from '../../theme';
import { Card, ListCard } from '../Card';
import { Column, Row } from '../Layout';

/** Pulses its children, which are cards of SkeletonBlocks in the shape of the content. */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={{ gap: spacing.cardGap, opacity }}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii.control, backgroundColor: colors.divider }} />
  );
}

/** The shape of a list of incident cards. */
export function CardListSkeleton({ cardCount = 4 }: { cardCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width={84} height={26} />
          <SkeletonBlock width="85%" height={18} />
          <Row justify="space-between">
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="40%" />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

/** The shape of a ListCard of ListRows. Put it inside a Skeleton. */
export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={12} style={{ height: 64 }}>
          <SkeletonBlock width={42} height={42} />
          <Column flex={1} gap={8}>
            <SkeletonBlock width="65%" />
            <SkeletonBlock width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}
