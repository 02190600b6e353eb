import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useTimeZone } from '../../../store/hooks';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme';
import { useAccount } from '../../account/AccountProvider';
import { useUnreadCount } from '../../alerts/useUnreadCount';
import { getGreeting } from '../greeting';

function Greeting() {
  const { name } = useAccount().user;
  const isNarrowWindow = useIsNarrowWindow();
  const greeting = getGreeting(useCurrentTime(), useTimeZone());

  return (
    <Column accessible role="heading">
      {name !== null && (
        <Text variant="metadata" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {`${greeting},`}
        </Text>
      )}
      <Text
        variant="sheetTitle"
        style={isNarrowWindow && styles.narrowName}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {name ?? greeting}
      </Text>
    </Column>
  );
}

export function HomeHeader() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <Header
      leading="menu"
      title={<Greeting />}
      trailing={
        <Row>
          <IconButton
            icon="magnify"
            label="Search destinations"
            onPress={() => navigation.navigate('Destinations', { shouldFocusSearch: true })}
          />
          <IconButton
            icon="bell-outline"
            label={unreadCount > 0 ? `Open alerts, ${unreadCount} unread` : 'Open alerts'}
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Alerts')}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ narrowName: { fontSize: 16, lineHeight: 22 } });
