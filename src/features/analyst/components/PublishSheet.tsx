import { StyleSheet } from 'react-native';
import type { IncidentPreview } from '../../../api/generated/types.gen';
import { Banner } from '../../../components/Banner';
import { BrandMark } from '../../../components/BrandMark';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../format/text';
import { radii, useTheme } from '../../../theme';
import { useCountryNames } from '../../destinations/useCountryNames';
import { MiniMap } from '../../map/components/MiniMap';
import type { IncidentFields } from '../incidentValues';
import { checkPoint } from '../pointCheck';
import { SubmitStatus } from './SubmitStatus';

interface PublishSheetProps {
  fields: IncidentFields;
  preview: IncidentPreview;
  error: unknown;
  isPublishing: boolean;
  onPublish: () => void;
  onClose: () => void;
}

export function PublishSheet({
  fields,
  preview,
  error,
  isPublishing,
  onPublish,
  onClose,
}: PublishSheetProps) {
  const { colors } = useTheme();
  const { recipientCount, push, point, nearbyIncidents } = preview;
  const { isInCountry, message } = checkPoint(point, fields.countryCode, useCountryNames());

  const footer = (
    <>
      <SubmitStatus error={error} />
      <Row wrap align="stretch">
        <Button
          label="Back"
          variant="tonal"
          isFlexible
          isDisabled={isPublishing}
          onPress={onClose}
        />
        <Button
          label="Publish"
          icon="send"
          isBusy={isPublishing}
          onPress={onPublish}
          style={styles.publishButton}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      title={`Publish to ${formatCount(recipientCount, 'traveller')}?`}
      onClose={onClose}
      footer={footer}
    >
      <MiniMap lat={fields.lat} lon={fields.lon} threatLevel={fields.threatLevel} />
      <Banner
        tone={isInCountry ? 'success' : 'danger'}
        icon={isInCountry ? 'check-circle-outline' : 'map-marker-alert-outline'}
        message={message}
      />
      {nearbyIncidents.map(({ id, title }) => (
        <Banner
          key={id}
          tone="warning"
          icon="alert-outline"
          message={`Already live nearby: “${title}”`}
        />
      ))}
      <Row gap={12} style={[styles.push, { backgroundColor: colors.surfaceVariant }]}>
        <BrandMark size={42} />
        <Column flex={1}>
          <Text variant="bodyStrong">{push.title}</Text>
          <Text variant="metadata">{push.body}</Text>
        </Column>
      </Row>
      {recipientCount === 0 && (
        <Text variant="metadata">
          No alert profile matches, so nobody gets this push. The incident still appears on the map.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  push: { padding: 14, borderRadius: radii.card },
  publishButton: { flexGrow: 3 },
});
