import { useNavigation } from '@react-navigation/native';
import { describeError } from '../../../api/errors';
import type { Trip } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/ToastProvider';
import { getLevelName } from '../../../format/levels';
import { formatList } from '../../../format/text';
import { useLoadedCountriesQuery } from '../../destinations/endpoints';
import { useCountryNames } from '../../destinations/useCountryNames';
import {
  useCreateProfileMutation,
  useLoadedProfilesQuery,
  useUpdateProfileMutation,
} from '../../profiles/endpoints';
import { buildTripProfile, planTripAlerts, TRIP_MIN_THREAT, type AlertPlan } from '../tripProfiles';
import { useProfileChange } from '../useProfileChange';

export function AlertMeAction({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { showError } = useToast();
  const getCountryName = useCountryNames();
  const countryQuery = useLoadedCountriesQuery();
  const { data: profileList, error, isFetching } = useLoadedProfilesQuery();
  const [createProfile] = useCreateProfileMutation();
  const [updateProfile] = useUpdateProfileMutation();
  const { submitChange, isConfirming, isSending } = useProfileChange();

  const plan = profileList && planTripAlerts(trip, profileList);
  const includedNames = formatList(plan?.includedCountryCodes.map(getCountryName) ?? []);
  const excludedNames = formatList(plan?.excludedCountryCodes.map(getCountryName) ?? []);
  const limitNotice = `You can keep ${profileList?.maxCount} alert profiles, which leaves no room for ${excludedNames}.`;

  async function applyPlan({ profilesToEnable, countryCodesToCreate }: AlertPlan) {
    for (const { id } of profilesToEnable) await updateProfile({ id, enabled: true }).unwrap();
    for (const countryCode of countryCodesToCreate) {
      await createProfile(buildTripProfile(countryCode, getCountryName(countryCode))).unwrap();
    }
  }

  async function offerProfileList() {
    const isConfirmed = await requestConfirmation({
      title: 'Profile limit reached',
      message: `${limitNotice} Delete one that you no longer need.`,
      confirmLabel: 'Open Alert Profiles',
    });
    if (isConfirmed) navigation.navigate('Profiles');
  }

  function handlePress() {
    if (!plan) return showError("Couldn't load your alert profiles", describeError(error));
    if (!includedNames) return offerProfileList();

    const offer = `We'll alert you to incidents of level ${TRIP_MIN_THREAT} (${getLevelName(TRIP_MIN_THREAT)}) and above in ${includedNames}.`;
    return submitChange({
      confirmation: {
        title: 'Get alerts for this trip?',
        message: `${offer} ${excludedNames ? limitNotice : 'You can change this in Alert Profiles.'}`,
        confirmLabel: 'Turn on alerts',
      },
      sendRequests: () => applyPlan(plan),
      successMessage: `Alerts set for ${includedNames}`,
    });
  }

  if (plan && !includedNames && !excludedNames) {
    return (
      <Button variant="success" isCompact isFlexible icon="bell-check-outline" label="Alerts set" />
    );
  }
  // The plan needs the current profiles, and a new profile needs its country's name.
  const isPreparing = isFetching || countryQuery.isLoading;
  return (
    <Button
      variant="tonal"
      isCompact
      isFlexible
      icon="bell-plus-outline"
      label="Alert me"
      isDisabled={isConfirming}
      isBusy={isSending || isPreparing}
      onPress={handlePress}
    />
  );
}
