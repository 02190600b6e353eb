import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radii, useTheme } from '../../../theme';
import { useAccount } from '../../account/AccountProvider';

export function AccountCard() {
  const { colors } = useTheme();
  const { user, organisation } = useAccount();
  const displayName = user.name ?? user.email;
  const [initial] = displayName.toUpperCase();

  return (
    <Card isHero>
      <Row gap={14}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.brand }]}>
          <Text variant="sheetTitle" color={colors.onBrand}>
            {initial}
          </Text>
        </View>
        <Column flex={1}>
          <Text variant="cardTitle">{displayName}</Text>
          {user.name !== null && <Text variant="metadata">{user.email}</Text>}
          <Text variant="metadata">{organisation.name}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
