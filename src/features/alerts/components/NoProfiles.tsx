import { useNavigation } from '@react-navigation/native';
import { Button, type ButtonProps } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { EmptyState } from '../../../components/states/EmptyState';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';

const TITLE = 'No alert profiles yet — create one';
const MESSAGE = 'Choose the places and threat levels you want to hear about.';

/** Fills the screen, or with `isCompact` is a card above earlier alerts. */
export function NoProfiles({ isCompact = false }: { isCompact?: boolean }) {
  const navigation = useNavigation();
  const action: ButtonProps = {
    label: 'Create alert profile',
    icon: 'plus',
    onPress: () => navigation.navigate('ProfileEditor'),
  };

  if (!isCompact)
    return <EmptyState icon="radar" title={TITLE} message={MESSAGE} action={action} />;
  return (
    <Card style={{ gap: spacing.cardGap }}>
      <Row gap={12} align="flex-start">
        <IconTile name="radar" />
        <Column flex={1} gap={2}>
          <Text role="heading" variant="bodyStrong">
            {TITLE}
          </Text>
          <Text variant="metadata">{MESSAGE}</Text>
        </Column>
      </Row>
      <Button isCompact {...action} />
    </Card>
  );
}
