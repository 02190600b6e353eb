import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Scrolls a tab to its section whenever the tab's button is pressed. */
export function useSectionScroll() {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffset = useRef(0);
  const [pressCount, setPressCount] = useState(0);

  useEffect(
    () => navigation.addListener('tabPress', () => setPressCount((count) => count + 1)),
    [navigation],
  );

  // The scroll waits for the render that follows the press, because a hidden tab cannot scroll.
  useEffect(() => {
    if (pressCount > 0)
      scrollRef.current?.scrollTo({ y: sectionOffset.current, animated: !isMotionReduced });
  }, [pressCount, isMotionReduced]);

  function handleSectionLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) sectionOffset.current = layout.y;
  }

  return { scrollRef, handleSectionLayout };
}
