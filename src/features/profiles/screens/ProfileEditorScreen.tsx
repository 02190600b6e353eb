import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import type { Profile } from '../../../api/generated/types.gen';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryFallback } from '../../../components/states/QueryState';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetCountryQuery } from '../../destinations/endpoints';
import { ProfileForm } from '../components/ProfileForm';
import { useLoadedProfilesQuery } from '../endpoints';
import {
  getProfileValues,
  MAX_NAME_LENGTH,
  NEW_PROFILE_VALUES,
  type ProfileFormValues,
} from '../profileForm';

function NewProfileEditor({ countryCode }: { countryCode?: string }) {
  const { data: country } = useGetCountryQuery(countryCode ?? skipToken, {
    refetchOnMountOrArgChange: false,
  });
  const name = country?.name.slice(0, MAX_NAME_LENGTH) ?? '';
  const initialValues: ProfileFormValues = countryCode
    ? { ...NEW_PROFILE_VALUES, name, areaType: 'country', countryCode }
    : NEW_PROFILE_VALUES;
  return (
    <ProfileForm
      header={<Header leading="close" title="New alert profile" />}
      initialValues={initialValues}
    />
  );
}

function FormSkeleton() {
  return (
    <Skeleton>
      {[80, 78, 200, 86].map((height) => (
        <SkeletonBlock key={height} height={height} />
      ))}
    </Skeleton>
  );
}

function SavedProfileEditor({ profileId, onClose }: { profileId: string; onClose: () => void }) {
  const query = useLoadedProfilesQuery();
  // The form keeps its first copy, because a save or a deletion changes the list before it succeeds.
  const [profile, setProfile] = useState<Profile>();
  const listedProfile = query.data?.items.find(({ id }) => id === profileId);
  if (!profile && listedProfile) setProfile(listedProfile);

  const header = <Header leading="close" title="Edit alert profile" />;
  if (profile)
    return (
      <ProfileForm header={header} profile={profile} initialValues={getProfileValues(profile)} />
    );
  return (
    <Screen header={header}>
      <ScrollContent>
        {query.data ? (
          <EmptyState
            icon="radar"
            title="Profile not found"
            message="It may have been deleted on another phone."
            action={{ label: 'Go back', onPress: onClose }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<FormSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function ProfileEditorScreen({ route, navigation }: ScreenProps<'ProfileEditor'>) {
  const { profileId, countryCode } = route.params ?? {};
  return profileId ? (
    <SavedProfileEditor profileId={profileId} onClose={navigation.goBack} />
  ) : (
    <NewProfileEditor countryCode={countryCode} />
  );
}
