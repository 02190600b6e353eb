import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from '@tanstack/react-form';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { CONNECTION_REQUIRED_MESSAGE } from '../../../api/errors';
import type { Profile } from '../../../api/generated/types.gen';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useAppForm } from '../../../components/form/useAppForm';
import { useDiscardPrompt } from '../../../components/form/useDiscardPrompt';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useIsOnline } from '../../../store/hooks';
import { useLocation } from '../../location/useLocation';
import { describeProfileError } from '../descriptions';
import { useCreateProfileMutation, useUpdateProfileMutation } from '../endpoints';
import {
  buildCriteria,
  MAX_NAME_LENGTH,
  profileFormOptions,
  type ProfileFormValues,
} from '../profileForm';
import { useProfileActions } from '../useProfileActions';
import { AreaFields } from './AreaFields';
import { EnabledField } from './EnabledField';

interface ProfileFormProps {
  header: ReactNode;
  initialValues: ProfileFormValues;
  /** The profile being edited. Omit it to create one. */
  profile?: Profile;
}

export function ProfileForm({ header, initialValues, profile }: ProfileFormProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { permissionStatus, enableLocation } = useLocation();
  const { confirmDeletion, isDeleting } = useProfileActions();
  const [createProfile, creation] = useCreateProfileMutation();
  const [updateProfile, update] = useUpdateProfileMutation();
  const saveError = creation.error ?? update.error;
  const scrollRef = useRef<ScrollView>(null);
  const [isFinished, setIsFinished] = useState(false);

  async function saveProfile(values: ProfileFormValues) {
    const fields = { name: values.name.trim(), enabled: values.enabled, ...buildCriteria(values) };
    const { error } = await (profile
      ? updateProfile({ id: profile.id, ...fields })
      : createProfile(fields));
    if (error) return;

    setIsFinished(true);
    const needsLocation = values.enabled && values.areaType === 'current_location';
    if (needsLocation && permissionStatus === 'undetermined') await enableLocation();
  }

  const form = useAppForm({
    ...profileFormOptions,
    defaultValues: initialValues,
    onSubmit: ({ value }) => saveProfile(value),
    // Every field that can be invalid is at the top.
    onSubmitInvalid: () => scrollRef.current?.scrollTo({ y: 0 }),
  });
  const values = useSelector(form.store, (state) => state.values);
  const isUnchanged = useSelector(form.store, (state) => state.isDefaultValue);

  useDiscardPrompt(!isUnchanged && !isFinished);
  useEffect(() => {
    // popTo replaces the editor with the list if the editor was opened from another screen.
    if (isFinished && isFocused) navigation.dispatch(StackActions.popTo('Profiles'));
  }, [isFinished, isFocused, navigation]);

  const footer = (
    <form.AppForm>
      {!isOnline && (
        <Banner tone="caution" icon="cloud-off-outline" message={CONNECTION_REQUIRED_MESSAGE} />
      )}
      {isOnline && saveError && <ErrorBanner message={describeProfileError(saveError)} />}
      <form.SubmitButton label="Save" isDisabled={!isOnline || isDeleting || isFinished} />
    </form.AppForm>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollContent ref={scrollRef}>
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label="Name"
              placeholder="For example, Head office"
              maxLength={MAX_NAME_LENGTH}
              autoComplete="off"
              returnKeyType="done"
            />
          )}
        </form.AppField>
        <AreaFields form={form} />
        <form.AppField name="minThreat">
          {(field) => <field.LevelField label="Minimum threat level" />}
        </form.AppField>
        <form.Field name="enabled">
          {(field) => <EnabledField values={values} onChange={field.handleChange} />}
        </form.Field>
        {profile && (
          <Button
            label="Delete profile"
            icon="trash-can-outline"
            variant="danger"
            isBusy={isDeleting}
            onPress={async () => setIsFinished(await confirmDeletion(profile))}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
