import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import type { AnalystIncident } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { radii, useTheme } from '../../../theme';
import { useDeleteDraftMutation } from '../endpoints';
import { describeSaveError } from '../notices';
import { describeDraftAge } from '../timing';

export function DraftCard({ draft }: { draft: AnalystIncident }) {
  const { tones } = useTheme();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { showSuccess, showError } = useToast();
  const [deleteDraft, { isLoading: isDeleting }] = useDeleteDraftMutation();
  const age = describeDraftAge(draft.createdAt, useCurrentTime());
  const { fill, solid, text } = tones[age.tone];

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this draft?',
      message: `“${draft.title}” will be deleted for every analyst.`,
      confirmLabel: 'Delete draft',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { error } = await deleteDraft(draft.id);
    if (error) return showError("Couldn't delete the draft", describeSaveError(error));
    void notificationAsync(NotificationFeedbackType.Warning);
    showSuccess('Draft deleted');
  }

  return (
    <Card>
      <Row justify="space-between" wrap>
        <RiskChip level={draft.threatLevel} />
        <Text variant="metadata">{draft.locationLabel}</Text>
      </Row>
      <Text variant="cardTitle">{draft.title}</Text>
      <Row gap={6}>
        <Icon name="timer-outline" size={18} color={text} />
        <Text
          variant="metadataStrong"
          color={text}
          style={styles.fill}
        >{`Waited ${age.text}`}</Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: fill }]}>
        <View style={[styles.bar, { backgroundColor: solid, width: `${age.progress * 100}%` }]} />
      </View>
      <Row wrap align="stretch" style={styles.actions}>
        <Button
          label="Continue"
          accessibilityLabel={`Continue ${draft.title}`}
          icon="pencil-outline"
          variant="tonal"
          isCompact
          isFlexible
          onPress={() => navigation.navigate('IncidentEditor', { incidentId: draft.id })}
        />
        <Button
          label="Delete"
          accessibilityLabel={`Delete ${draft.title}`}
          icon="trash-can-outline"
          variant="danger"
          isCompact
          isBusy={isDeleting}
          onPress={handleDelete}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { height: 6, borderRadius: radii.pill },
  actions: { marginTop: 6 },
});
