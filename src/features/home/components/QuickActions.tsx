import { useNavigation } from '@react-navigation/native';
import { Column, Row } from '../../../components/Layout';
import { useToast } from '../../../components/ToastProvider';
import { formatNumber } from '../../../format/text';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useWrappingStyle } from '../../../hooks/useWrappingStyle';
import { spacing } from '../../../theme';
import { useAccount } from '../../account/AccountProvider';
import { useUnreadCount } from '../../alerts/useUnreadCount';
import { RoundAssistanceButton } from '../../assistance/RoundAssistanceButton';
import { CONTACT_ADMINISTRATOR_MESSAGE } from '../../assistance/useAssistance';
import { ActionTile, MIN_TILE_WIDTH, type ActionTileProps } from './ActionTile';

const TILE_COUNT_WITH_ASSISTANCE = 2;
const TILE_COUNT_WITHOUT_ASSISTANCE = 4;

/** Most important first. The later tiles fill the room that missing entitlements leave. */
function useTiles(): ActionTileProps[] {
  const navigation = useNavigation();
  const { entitlements, organisation } = useAccount();
  const { openLink } = useOpenLink();
  const { showError } = useToast();
  const unreadCount = useUnreadCount();
  const { locateUrl } = organisation;

  const deviceTrackingTile: ActionTileProps = {
    icon: 'crosshairs-gps',
    title: 'Device tracking',
    subtitle: locateUrl ? 'Open platform' : 'Not set up yet',
    onPress: () =>
      locateUrl
        ? openLink(locateUrl)
        : showError("Device tracking isn't set up yet", CONTACT_ADMINISTRATOR_MESSAGE),
  };
  return [
    {
      icon: unreadCount > 0 ? 'bell-badge-outline' : 'bell-outline',
      tone: unreadCount > 0 ? 'danger' : 'primary',
      title: `${formatNumber(unreadCount)} unread`,
      subtitle: 'Alerts',
      onPress: () => navigation.navigate('Alerts'),
    },
    ...(entitlements.deviceLocate ? [deviceTrackingTile] : []),
    {
      icon: 'map-outline',
      title: 'Map',
      subtitle: 'Live incidents',
      onPress: () => navigation.navigate('Map'),
    },
    {
      icon: 'earth',
      title: 'Destinations',
      subtitle: 'Risk and advice',
      onPress: () => navigation.navigate('Destinations'),
    },
    {
      icon: 'radar',
      title: 'Alert Profiles',
      subtitle: 'Areas you follow',
      onPress: () => navigation.navigate('Profiles'),
    },
  ];
}

export function QuickActions() {
  const { entitlements } = useAccount();
  const tiles = useTiles();
  const tileWidthStyle = useWrappingStyle(MIN_TILE_WIDTH);

  if (!entitlements.assistance) {
    return (
      <Row wrap gap={spacing.cardGap} align="stretch">
        {tiles.slice(0, TILE_COUNT_WITHOUT_ASSISTANCE).map((tile) => (
          <ActionTile key={tile.subtitle} isStacked {...tile} />
        ))}
      </Row>
    );
  }
  return (
    <Row wrap gap={spacing.cardGap} justify="center">
      <RoundAssistanceButton />
      <Column gap={spacing.cardGap} style={tileWidthStyle}>
        {tiles.slice(0, TILE_COUNT_WITH_ASSISTANCE).map((tile) => (
          <ActionTile key={tile.subtitle} {...tile} />
        ))}
      </Column>
    </Row>
  );
}
