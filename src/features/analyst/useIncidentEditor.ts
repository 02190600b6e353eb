import { revalidateLogic, useSelector } from '@tanstack/react-form';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { getErrorCode } from '../../api/errors';
import type { Incident, IncidentPreview } from '../../api/generated/types.gen';
import { replaceFormValues, submitForm, useAppForm } from '../../components/form/useAppForm';
import { useDiscardPrompt } from '../../components/form/useDiscardPrompt';
import { useToast } from '../../components/ToastProvider';
import {
  useLazyGetCurrentIncidentQuery,
  usePreviewIncidentMutation,
  useUpdateIncidentMutation,
} from './endpoints';
import {
  buildIncidentPatch,
  createBlankValues,
  getIncidentValues,
  incidentSchema,
  isPublished,
  parseIncidentFields,
  type IncidentValues,
} from './incidentValues';
import { listChangedKeys, mergeChanges, type Conflict } from './merge';
import {
  DELETED_DRAFT_NOTICE,
  describeEarlierAttempt,
  describeNewRevision,
  type Notice,
} from './notices';
import { useCreateIncidentOnce } from './useCreateIncidentOnce';

/** The state of the incident form. Later values of `initialIncident` are ignored. */
export function useIncidentEditor(initialIncident: Incident | undefined) {
  const { showSuccess } = useToast();
  const createIncidentOnce = useCreateIncidentOnce();
  const [updateIncident] = useUpdateIncidentMutation();
  const [previewIncident] = usePreviewIncidentMutation();
  const [fetchIncident] = useLazyGetCurrentIncidentQuery();

  const [defaultValues] = useState(() =>
    initialIncident ? getIncidentValues(initialIncident) : createBlankValues(new Date()),
  );
  // The base revision advances only together with a conflict that the analyst sees.
  const [baseIncident, setBaseIncident] = useState(initialIncident);
  const [conflict, setConflict] = useState<Conflict<IncidentValues> & Notice>();
  const [review, setReview] = useState<{ values: IncidentValues; preview: IncidentPreview }>();
  const [isPublishing, setIsPublishing] = useState(false);
  const [error, setError] = useState<unknown>();

  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: incidentSchema },
    onSubmit: ({ value }): Promise<void> =>
      (value.action === 'publish' ? openReview(value) : saveValues(value)).catch(setError),
  });

  const baseValues = baseIncident ? getIncidentValues(baseIncident) : defaultValues;
  const hasChanges = useSelector(form.store, ({ values }) =>
    listChangedKeys(baseValues, values).some((key) => key !== 'action'),
  );
  const closeAfterSave = useDiscardPrompt(hasChanges);

  async function openReview(values: IncidentValues) {
    const { title, advice, lat, lon, threatLevel, countryCode } = parseIncidentFields(values);
    const request = { title, advice, lat, lon, threatLevel, countryCode };
    const preview = await previewIncident({ ...request, incidentId: baseIncident?.id }).unwrap();
    setReview({ values, preview });
  }

  function rebaseForm(base: IncidentValues, incident: Incident | undefined, notice: Notice): void {
    const versions = {
      base,
      local: form.state.values,
      remote: incident ? getIncidentValues(incident) : base,
    };
    replaceFormValues(form, mergeChanges(versions));
    setBaseIncident(incident);
    setConflict({ ...versions, ...notice });
    setReview(undefined);
  }

  /** Closes the form, unless it was edited after `savedValues` were sent. */
  function finishSave(incident: Incident, savedValues: IncidentValues): void {
    if (listChangedKeys(savedValues, form.state.values).length > 0) {
      return rebaseForm(savedValues, incident, describeEarlierAttempt(incident));
    }

    const { status, title } = incident;
    if (status === 'draft') {
      showSuccess('Draft saved', title);
    } else {
      void notificationAsync(NotificationFeedbackType.Success);
      showSuccess(isPublished(baseIncident) ? 'Update published' : 'Incident published', title);
    }
    setReview(undefined);
    closeAfterSave();
  }

  async function saveNewIncident(values: IncidentValues) {
    const { incident, savedValues } = await createIncidentOnce(values);
    finishSave(incident, savedValues);
  }

  async function saveRevision(incident: Incident, values: IncidentValues) {
    const result = await updateIncident({
      id: incident.id,
      ...buildIncidentPatch(incident, values),
    });
    if (result.data) return finishSave(result.data, values);

    const errorCode = getErrorCode(result.error);
    if (errorCode === 'not_found') return rebaseForm(baseValues, undefined, DELETED_DRAFT_NOTICE);
    if (errorCode !== 'stale_revision') throw result.error;
    const currentIncident = await fetchIncident(incident.id).unwrap();
    rebaseForm(baseValues, currentIncident, describeNewRevision(incident, currentIncident));
  }

  function saveValues(values: IncidentValues): Promise<void> {
    return baseIncident ? saveRevision(baseIncident, values) : saveNewIncident(values);
  }

  return {
    form,
    baseIncident,
    conflict,
    review,
    error,
    hasChanges,
    isPublishing,

    async submitAction(action: IncidentValues['action']) {
      if (form.state.isSubmitting) return;
      setError(undefined);
      form.setFieldValue('action', action);
      await submitForm(form);
    },

    async publishValues(values: IncidentValues) {
      setError(undefined);
      setIsPublishing(true);
      await saveValues(values).catch(setError);
      setIsPublishing(false);
    },

    closeReview() {
      if (!isPublishing) setReview(undefined);
    },
  };
}

export type IncidentFormApi = ReturnType<typeof useIncidentEditor>['form'];
