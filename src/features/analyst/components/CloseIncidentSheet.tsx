import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { getErrorCode } from '../../../api/errors';
import type { ClosureReason, Incident, IncidentSummary } from '../../../api/generated/types.gen';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { Input } from '../../../components/form/Input';
import { ListRow } from '../../../components/ListRow';
import { RiskChip } from '../../../components/RiskChip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { useLazyGetCurrentIncidentQuery, useUpdateIncidentMutation } from '../endpoints';
import { MAX_LENGTHS } from '../incidentValues';
import { SubmitStatus } from './SubmitStatus';

const REASON_OPTIONS: { value: ClosureReason; label: string }[] = [
  { value: 'resolved', label: 'Resolved' },
  { value: 'retracted', label: 'Retracted' },
];

const REASON_TEXTS = {
  resolved: {
    explanation: 'It is over. Everyone who was alerted gets a “Closed” push.',
    submitLabel: 'Close as resolved',
  },
  retracted: {
    explanation: 'The report was wrong. Everyone who was alerted gets a “Withdrawn” push.',
    submitLabel: 'Close as retracted',
  },
};

interface CloseIncidentSheetProps {
  incident: IncidentSummary;
  onDismiss: () => void;
}

export function CloseIncidentSheet({ incident, onDismiss }: CloseIncidentSheetProps) {
  const { showSuccess } = useToast();
  const [updateIncident, { isLoading, error }] = useUpdateIncidentMutation();
  const [fetchIncident] = useLazyGetCurrentIncidentQuery();
  const [closureReason, setClosureReason] = useState<ClosureReason>('resolved');
  const [updateNote, setUpdateNote] = useState('');
  const [newerIncident, setNewerIncident] = useState<Incident>();
  // The sheet asks by itself, because iOS cannot present the confirmation sheet above it.
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const { id, revision, title, threatLevel } = newerIncident ?? incident;
  const { explanation, submitLabel } = REASON_TEXTS[closureReason];

  async function closeIncident() {
    const result = await updateIncident({
      id,
      revision,
      status: 'closed',
      closureReason,
      updateNote,
    });
    if (result.data) {
      void notificationAsync(NotificationFeedbackType.Success);
      showSuccess('Incident closed', title);
      onDismiss();
    } else if (getErrorCode(result.error) === 'stale_revision') {
      setNewerIncident((await fetchIncident(id)).data);
    }
  }

  const footer = isConfirmingDiscard ? (
    <>
      <Button label="Discard note" variant="danger" onPress={onDismiss} />
      <Button label="Keep editing" variant="tonal" onPress={() => setIsConfirmingDiscard(false)} />
    </>
  ) : (
    <>
      <SubmitStatus error={error} />
      <Button label={submitLabel} isBusy={isLoading} onPress={closeIncident} />
    </>
  );

  return (
    <Sheet
      title="Close this incident?"
      onClose={updateNote ? () => setIsConfirmingDiscard(true) : onDismiss}
      footer={footer}
    >
      <ListRow title={title} trailing={<RiskChip level={threatLevel} />} />
      {newerIncident && (
        <Banner
          tone="warning"
          icon="update"
          message={`Latest update: ${newerIncident.revisions[0]?.updateNote ?? newerIncident.facts}`}
        />
      )}
      <SegmentedControl
        variant="outlined"
        options={REASON_OPTIONS}
        value={closureReason}
        onChange={setClosureReason}
      />
      <Text variant="metadata">{`${explanation} Closing is final.`}</Text>
      <Field label="Closing note" hint="Optional. Travellers see it in the incident's timeline.">
        <Input
          label="Closing note"
          multiline
          maxLength={MAX_LENGTHS.updateNote}
          value={updateNote}
          onChangeText={setUpdateNote}
        />
      </Field>
    </Sheet>
  );
}
