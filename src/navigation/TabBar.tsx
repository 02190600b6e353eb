import {
  BottomTabBarHeightContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { floatingShadow, MIN_TOUCH_SIZE, radii, useTheme } from '../theme';

const BAR_HEIGHT = 66;
const BAR_MARGIN = 8;
const MAX_TAB_WIDTH = 100;
const NARROW_TAB_WIDTH = 60;

/** The space that the home bar and, inside a tab, the floating tab bar cover. */
export function useBottomInset(): number {
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isInsideTab ? BAR_HEIGHT + BAR_MARGIN : 0);
}

export function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
  };
}

/** The floating pill. Use it as `tabBar={(props) => <TabBar {...props} />}`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const maxWidth = state.routes.length * MAX_TAB_WIDTH;
  const isNarrow = useIsNarrowWindow(state.routes.length * NARROW_TAB_WIDTH);

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + BAR_MARGIN }]}>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <View
        role="tablist"
        style={[
          styles.bar,
          { maxWidth, backgroundColor: colors.surface, borderColor: colors.divider },
        ]}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const color = focused ? colors.primary : colors.secondaryText;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={focused}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name, route.params);
              }}
              style={styles.tab}
            >
              {tabBarIcon?.({ focused, color, size: 22 })}
              <Text
                variant="caption"
                color={color}
                allowFontScaling={false}
                style={isNarrow && styles.narrowLabel}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 20,
    paddingHorizontal: BAR_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    ...floatingShadow,
    width: '100%',
    height: BAR_HEIGHT,
    paddingHorizontal: 6,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.pill,
    flexDirection: 'row',
  },
  narrowLabel: { fontSize: 10, letterSpacing: -0.2 },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
