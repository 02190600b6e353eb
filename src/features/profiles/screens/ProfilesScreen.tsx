import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionLabel } from '../../../components/SectionLabel';
import { EmptyState } from '../../../components/states/EmptyState';
import {
  QueryFallback,
  StaleDataBanner,
  useFetchTime,
} from '../../../components/states/QueryState';
import type { ScreenProps } from '../../../navigation/routes';
import { ProfileCard, ProfileCardsSkeleton } from '../components/ProfileCard';
import { NO_PROFILES_MESSAGE, PROFILE_LIMIT_MESSAGE } from '../descriptions';
import { PROFILES_URL, useListProfilesQuery } from '../endpoints';
import { useProfileActions } from '../useProfileActions';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const query = useListProfilesQuery();
  const fetchTime = useFetchTime(PROFILES_URL);
  const { checkConnection, setProfileEnabled, confirmDeletion } = useProfileActions();
  const header = <Header leading="menu" title="Alert Profiles" />;

  function openEditor(profileId?: string) {
    if (checkConnection()) navigation.navigate('ProfileEditor', { profileId });
  }

  if (!query.data) {
    return (
      <Screen header={header}>
        <ScrollContent onRefresh={query.refetch}>
          <QueryFallback query={query} skeleton={<ProfileCardsSkeleton />} />
        </ScrollContent>
      </Screen>
    );
  }

  const { items: profiles, maxCount } = query.data;
  const footer =
    profiles.length < maxCount ? (
      <Button label="New profile" icon="plus" onPress={openEditor} />
    ) : (
      <Banner tone="primary" icon="information-outline" message={PROFILE_LIMIT_MESSAGE} />
    );

  return (
    <Screen header={header} footer={profiles.length > 0 && footer}>
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataBanner query={query} updatedAt={fetchTime} />
        {profiles.length === 0 ? (
          <EmptyState
            icon="radar"
            title="No alert profiles yet"
            message={NO_PROFILES_MESSAGE}
            action={{ label: 'New profile', icon: 'plus', onPress: openEditor }}
          />
        ) : (
          <SectionLabel>{`${profiles.length} of ${maxCount}`}</SectionLabel>
        )}
        {profiles.map((profile) => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            onEdit={() => openEditor(profile.id)}
            onEnabledChange={(isEnabled) => setProfileEnabled(profile, isEnabled)}
            onDelete={() => confirmDeletion(profile)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
