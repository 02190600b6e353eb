import { StyleSheet } from 'react-native';
import type { Advisory, Government } from '../../../api/generated/types.gen';
import { Flag } from '../../../components/Flag';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatInZone } from '../../../format/time';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { radii, useTheme, type Tone } from '../../../theme';

const GOVERNMENTS: Record<Government, { name: string; countryCode: string }> = {
  canada: { name: 'Canada', countryCode: 'CA' },
  uk: { name: 'United Kingdom', countryCode: 'GB' },
  us: { name: 'United States', countryCode: 'US' },
};

function getAdvisoryTone({ government, score, hasRegionalWarning }: Advisory): Tone {
  if (score >= 3) return 'danger';
  if (hasRegionalWarning) return 'warning';
  if (score === 2) return 'caution';
  // The UK has no levels of caution, so its lowest score does not mean that a country is safe.
  return government === 'uk' ? 'neutral' : 'success';
}

/** One government's latest level. It opens the full advisory. */
export function AdvisoryCard({ advisory }: { advisory: Advisory }) {
  const { fill, text } = useTheme().tones[getAdvisoryTone(advisory)];
  const { openLink } = useOpenLink();
  const { name, countryCode } = GOVERNMENTS[advisory.government];
  // A US advisory's date is midnight UTC, which a western zone would move to the day before.
  const date = formatInZone(advisory.publishedAt, 'UTC', 'd MMM yyyy');

  return (
    <Touchable
      hasRipple
      role="link"
      accessibilityHint="Opens the full advisory"
      onPress={() => openLink(advisory.url)}
      style={[styles.card, { backgroundColor: fill }]}
    >
      <Row>
        <Flag countryCode={countryCode} size={18} />
        <Text variant="metadataStrong" style={styles.name}>
          {name}
        </Text>
        <Icon name="open-in-new" size={18} color={text} />
      </Row>
      <Text variant="cardTitle" color={text}>
        {advisory.label}
      </Text>
      <Row justify="space-between" wrap style={styles.details}>
        <Text variant="metadata" color={text}>
          Updated {date}
        </Text>
        {advisory.hasRegionalWarning && (
          <Text variant="metadataStrong" color={text}>
            Regional warnings
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 2, borderRadius: radii.alertCard },
  name: { flex: 1 },
  details: { rowGap: 0 },
});
