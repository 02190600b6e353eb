import { useSelector } from '@tanstack/react-form';
import { StyleSheet } from 'react-native';
import type { Incident } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { describeLevel } from '../../../format/levels';
import { formatLocalTime } from '../../../format/time';
import { useTimeZone } from '../../../store/hooks';
import { useCountryNames } from '../../destinations/useCountryNames';
import { listInvalidLabels, type FieldDescription } from '../fieldDescriptions';
import {
  isPublished,
  MAX_LENGTHS,
  parseIncidentFields,
  type IncidentValues,
} from '../incidentValues';
import { useIncidentEditor } from '../useIncidentEditor';
import { FormContent } from './FormContent';
import { LocationFields } from './LocationFields';
import { OccurredAtField } from './OccurredAtField';
import { PublishSheet } from './PublishSheet';
import { SubmitStatus } from './SubmitStatus';
import { WaitingDraftBanner } from './WaitingDraftBanner';

function useFieldDescriptions(): FieldDescription<IncidentValues>[] {
  const timeZone = useTimeZone();
  const getCountryName = useCountryNames();
  return [
    { key: 'title', label: 'Title', formatValue: ({ title }) => title },
    {
      key: 'threatLevel',
      label: 'Threat level',
      formatValue: ({ threatLevel }) => (threatLevel ? describeLevel(threatLevel) : ''),
    },
    { key: 'facts', label: 'Facts', formatValue: ({ facts }) => facts },
    { key: 'advice', label: 'Advice', formatValue: ({ advice }) => advice },
    { key: 'point', label: 'Location', formatValue: ({ point }) => `${point.lat}, ${point.lon}` },
    {
      key: 'countryCode',
      label: 'Country',
      formatValue: ({ countryCode }) => (countryCode ? getCountryName(countryCode) : ''),
    },
    {
      key: 'occurredAt',
      label: 'Time',
      formatValue: ({ occurredAt }) => formatLocalTime(occurredAt, timeZone),
    },
  ];
}

function getFormTitle(incident: Incident | undefined): string {
  if (!incident) return 'New incident';
  return isPublished(incident) ? 'Update incident' : 'Edit draft';
}

export function IncidentForm({ initialIncident }: { initialIncident: Incident | undefined }) {
  const editor = useIncidentEditor(initialIncident);
  const { form, baseIncident, conflict, review, error } = editor;
  const isUpdate = isPublished(baseIncident);
  const fields = useFieldDescriptions();
  const invalidLabels = listInvalidLabels(
    fields,
    useSelector(form.store, (state) => state.errorMap.onDynamic),
  );
  const pendingAction = useSelector(
    form.store,
    (state) => state.isSubmitting && state.values.action,
  );

  const saveDraftButton = !isUpdate && (
    <Button
      label="Save draft"
      variant="link"
      isBusy={pendingAction === 'saveDraft'}
      onPress={() => editor.submitAction('saveDraft')}
      style={styles.saveDraft}
    />
  );
  const footer = (
    <>
      {!review && <SubmitStatus error={error} invalidLabels={invalidLabels} />}
      <Button
        label="Preview and publish"
        icon="eye-outline"
        isBusy={pendingAction === 'publish'}
        isDisabled={isUpdate && !editor.hasChanges}
        onPress={() => editor.submitAction('publish')}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header leading="close" title={getFormTitle(baseIncident)} trailing={saveDraftButton} />
      }
      footer={footer}
    >
      <FormContent form={form} conflict={conflict} fields={fields}>
        {baseIncident?.status === 'draft' && (
          <WaitingDraftBanner subject="This draft" createdAt={baseIncident.createdAt} />
        )}
        {isUpdate && (
          <form.AppField name="updateNote">
            {(field) => (
              <field.TextField
                label="Update note"
                placeholder="What has changed?"
                hint="Travellers see it in the incident's timeline."
                multiline
                maxLength={MAX_LENGTHS.updateNote}
              />
            )}
          </form.AppField>
        )}
        <form.AppField name="title">
          {(field) => (
            <field.TextField
              label="Title"
              placeholder="What is happening, and where?"
              returnKeyType="done"
              maxLength={MAX_LENGTHS.title}
            />
          )}
        </form.AppField>
        <form.AppField name="threatLevel">
          {(field) => <field.LevelField label="Threat level" />}
        </form.AppField>
        <form.AppField name="facts">
          {(field) => (
            <field.TextField
              label="Facts"
              placeholder="What is confirmed so far?"
              multiline
              maxLength={MAX_LENGTHS.facts}
            />
          )}
        </form.AppField>
        <form.AppField name="advice">
          {(field) => (
            <field.TextField
              label="Advice"
              placeholder="What should travellers do?"
              hint="Put the most important step first: the push starts with it."
              multiline
              maxLength={MAX_LENGTHS.advice}
            />
          )}
        </form.AppField>
        <LocationFields form={form} />
        <form.Field name="occurredAt">
          {(field) => <OccurredAtField value={field.state.value} onChange={field.handleChange} />}
        </form.Field>
      </FormContent>
      {review && (
        <PublishSheet
          fields={parseIncidentFields(review.values)}
          preview={review.preview}
          error={error}
          isPublishing={editor.isPublishing}
          onPublish={() => editor.publishValues(review.values)}
          onClose={editor.closeReview}
        />
      )}
    </Screen>
  );
}

// Large text wraps the label, which leaves room for the title.
const styles = StyleSheet.create({ saveDraft: { maxWidth: '40%' } });
