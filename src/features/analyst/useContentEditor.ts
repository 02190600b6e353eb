import { revalidateLogic, useSelector } from '@tanstack/react-form';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { getErrorCode } from '../../api/errors';
import type { City, Country } from '../../api/generated/types.gen';
import { replaceFormValues, useAppForm } from '../../components/form/useAppForm';
import { useDiscardPrompt } from '../../components/form/useDiscardPrompt';
import { useToast } from '../../components/ToastProvider';
import {
  buildContentPatch,
  contentSchema,
  getContentValues,
  isCity,
  mergeContentChanges,
  type ContentValues,
} from './contentValues';
import { useLazyGetCurrentDestinationQuery, useUpdateContentMutation } from './endpoints';
import { listChangedKeys, type Conflict } from './merge';
import { CHANGED_PAGE_NOTICE, EARLIER_PUBLICATION_NOTICE, type Notice } from './notices';

/** The state of the content form. Later values of `initialDestination` are ignored. */
export function useContentEditor(initialDestination: Country | City) {
  const { showSuccess } = useToast();
  const [updateContent] = useUpdateContentMutation();
  const [fetchDestination] = useLazyGetCurrentDestinationQuery();

  const [defaultValues] = useState(() => getContentValues(initialDestination));
  // The base revision advances only together with a conflict that the analyst sees.
  const [destination, setDestination] = useState(initialDestination);
  const [conflict, setConflict] = useState<Conflict<ContentValues> & Notice>();
  const [error, setError] = useState<unknown>();

  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: contentSchema },
    onSubmit: ({ value }): Promise<void> => saveValues(value).catch(setError),
  });

  const target = isCity(destination)
    ? { cityId: destination.id }
    : { countryCode: destination.code };
  const baseValues = getContentValues(destination);
  const hasChanges = useSelector(
    form.store,
    ({ values }) => listChangedKeys(baseValues, values).length > 0,
  );
  const closeAfterSave = useDiscardPrompt(hasChanges);

  async function rebaseForm(base: ContentValues, notice: Notice): Promise<void> {
    const currentDestination = await fetchDestination(target).unwrap();
    const versions = {
      base,
      local: form.state.values,
      remote: getContentValues(currentDestination),
    };
    replaceFormValues(form, mergeContentChanges(versions));
    setDestination(currentDestination);
    setConflict({ ...versions, ...notice });
  }

  async function saveValues(values: ContentValues): Promise<void> {
    setError(undefined);
    const result = await updateContent({ ...target, ...buildContentPatch(destination, values) });
    if (getErrorCode(result.error) === 'stale_revision') {
      return rebaseForm(baseValues, CHANGED_PAGE_NOTICE);
    }
    if (result.error) throw result.error;

    const isEditedSinceSubmit = listChangedKeys(values, form.state.values).length > 0;
    if (isEditedSinceSubmit) return rebaseForm(values, EARLIER_PUBLICATION_NOTICE);
    void notificationAsync(NotificationFeedbackType.Success);
    showSuccess('Changes published', destination.name);
    closeAfterSave();
  }

  return { form, destination, conflict, error, hasChanges };
}

export type ContentFormApi = ReturnType<typeof useContentEditor>['form'];
