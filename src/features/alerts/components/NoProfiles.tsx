import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/states/EmptyState';
import { MessageCard } from '../../../components/states/MessageCard';
import { spacing } from '../../../theme';
import { NO_PROFILES_MESSAGE } from '../../profiles/descriptions';

/** Fills the screen, or with `isCompact` is a card above earlier alerts. */
export function NoProfiles({ isCompact = false }: { isCompact?: boolean }) {
  const navigation = useNavigation();
  const content = {
    icon: 'radar',
    title: 'No alert profiles yet — create one',
    message: NO_PROFILES_MESSAGE,
    action: {
      label: 'Create alert profile',
      icon: 'plus',
      onPress: () => navigation.navigate('ProfileEditor'),
      variant: 'filled',
    },
  } as const;

  return isCompact ? (
    <MessageCard {...content} style={{ gap: spacing.cardGap }} />
  ) : (
    <EmptyState {...content} />
  );
}
