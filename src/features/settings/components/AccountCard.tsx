import { Avatar } from 'react-native-paper';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { typography, useTheme } from '../../../theme';
import { useAccount } from '../../account/AccountProvider';

export function AccountCard() {
  const { colors } = useTheme();
  const { user, organisation } = useAccount();
  const displayName = user.name ?? user.email;
  const [initial = ''] = displayName.toUpperCase();

  return (
    <Card isHero>
      <Row gap={14}>
        <Avatar.Text
          aria-hidden
          label={initial}
          size={56}
          color={colors.onBrand}
          labelStyle={typography.sheetTitle}
          style={{ backgroundColor: colors.brand }}
        />
        <Column flex={1}>
          <Text variant="cardTitle">{displayName}</Text>
          {user.name !== null && <Text variant="metadata">{user.email}</Text>}
          <Text variant="metadata">{organisation.name}</Text>
        </Column>
      </Row>
    </Card>
  );
}
