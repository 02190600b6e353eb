import { CommonActions, useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Account } from '../../api/generated/types.gen';
import { BrandMark } from '../../components/BrandMark';
import { CountBadge } from '../../components/CountBadge';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { RootStackParamList } from '../../navigation/routes';
import { useSidePanel } from '../../navigation/SidePanel';
import { radii, useTheme } from '../../theme';
import { useAccount } from '../account/AccountProvider';
import { useUnreadCount } from '../alerts/useUnreadCount';
import { CallAssistanceButton } from '../assistance/CallAssistanceButton';

interface MenuItem {
  routeName: keyof RootStackParamList;
  label: string;
  icon: IconName;
  isAvailable?: (account: Account) => boolean;
}

const MENU_ITEMS: MenuItem[] = [
  { routeName: 'Home', label: 'Home', icon: 'home-variant-outline' },
  { routeName: 'Destinations', label: 'Destinations', icon: 'earth' },
  { routeName: 'Alerts', label: 'Alerts', icon: 'bell-outline' },
  { routeName: 'Map', label: 'Map', icon: 'map-outline' },
  { routeName: 'Profiles', label: 'Alert Profiles', icon: 'radar' },
  {
    routeName: 'Trips',
    label: 'Trips',
    icon: 'bag-suitcase-outline',
    isAvailable: ({ entitlements }) => entitlements.tracking,
  },
  {
    routeName: 'AnalystConsole',
    label: 'Analyst Console',
    icon: 'shield-edit-outline',
    isAvailable: ({ user }) => user.role === 'analyst',
  },
  { routeName: 'Settings', label: 'Settings', icon: 'cog-outline' },
];

export function isMenuRoute(routeName: string | undefined): boolean {
  return MENU_ITEMS.some((item) => item.routeName === routeName);
}

function MenuRow({
  item,
  isCurrent,
  badgeCount,
}: {
  item: MenuItem;
  isCurrent: boolean;
  badgeCount: number;
}) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { closePanel } = useSidePanel();
  const color = isCurrent ? colors.primary : colors.text;

  /** Home stays at the bottom of the stack, so Back from any menu screen leads to it. */
  function openRoute() {
    closePanel();
    if (isCurrent) return;
    navigation.dispatch(CommonActions.navigate('Home', undefined, { pop: true }));
    navigation.dispatch(CommonActions.navigate(item.routeName));
  }

  return (
    <Touchable
      hasRipple
      role="menuitem"
      aria-label={badgeCount > 0 ? `${item.label}, ${badgeCount} unread` : item.label}
      onPress={openRoute}
      style={[styles.row, isCurrent && { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={item.icon} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {item.label}
      </Text>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

/** The content of the side panel. */
export function Menu({ currentRouteName }: { currentRouteName: string | undefined }) {
  const account = useAccount();
  const unreadCount = useUnreadCount();
  const insets = useSafeAreaInsets();
  const items = MENU_ITEMS.filter((item) => item.isAvailable?.(account) ?? true);

  return (
    <Column
      flex={1}
      gap={16}
      style={[styles.menu, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <Row gap={12} style={styles.brand}>
        <BrandMark />
        <Column flex={1}>
          <Text variant="sheetTitle">Farwatch</Text>
          <Text variant="metadata" numberOfLines={2}>
            {account.organisation.name}
          </Text>
        </Column>
      </Row>
      <ScrollView alwaysBounceVertical={false}>
        <Column role="menu" gap={2}>
          {items.map((item) => (
            <MenuRow
              key={item.routeName}
              item={item}
              isCurrent={item.routeName === currentRouteName}
              badgeCount={item.routeName === 'Alerts' ? unreadCount : 0}
            />
          ))}
        </Column>
      </ScrollView>
      <CallAssistanceButton />
    </Column>
  );
}

const styles = StyleSheet.create({
  menu: { padding: 14 },
  brand: { paddingHorizontal: 8, paddingTop: 4 },
  row: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  label: { flex: 1 },
});
