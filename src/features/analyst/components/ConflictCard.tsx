import { useSelector, type AnyFormApi } from '@tanstack/react-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { replaceFormValues } from '../../../components/form/useAppForm';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { radii, useTheme } from '../../../theme';
import type { FieldDescription } from '../fieldDescriptions';
import { listChangedKeys, listConflictingKeys, type Conflict } from '../merge';
import type { Notice } from '../notices';

export interface ConflictCardProps<Values> {
  form: AnyFormApi;
  conflict: Conflict<Values> & Notice;
  fields: FieldDescription<Values>[];
}

/** Shows what changed on the server, and offers a choice where both sides changed a field. */
export function ConflictCard<Values extends object>({
  form,
  conflict,
  fields,
}: ConflictCardProps<Values>) {
  const values: Values = useSelector(form.store, (state) => state.values);
  const { fill, text } = useTheme().tones.warning;
  const { base, local, remote, title, message } = conflict;
  const remoteKeys = listChangedKeys(base, remote);
  const conflictingKeys = listConflictingKeys(conflict);
  const overriddenKeys = listChangedKeys(remote, values);

  function renderChoice({ key, label }: FieldDescription<Values>) {
    const isLocalChosen = overriddenKeys.includes(key);
    const actionLabel = isLocalChosen ? 'Use theirs' : 'Use mine';
    return (
      <Row justify="space-between" wrap>
        <Text variant="metadata">{`You changed this too. The form has ${isLocalChosen ? 'yours' : 'theirs'}.`}</Text>
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${label}`}
          variant="tonal"
          isCompact
          onPress={() =>
            replaceFormValues(form, { ...values, [key]: (isLocalChosen ? remote : local)[key] })
          }
        />
      </Row>
    );
  }

  return (
    <Card style={{ backgroundColor: fill }}>
      <Text role="heading" variant="cardTitle" color={text}>
        {title}
      </Text>
      <Text variant="metadata" color={text}>
        {message}
      </Text>
      {fields
        .filter(({ key }) => remoteKeys.includes(key))
        .map((field) => (
          <Card key={field.key} style={styles.change}>
            <Text variant="sectionLabel">{`Their ${field.label}`}</Text>
            <Text selectable>{field.formatValue(remote)}</Text>
            {conflictingKeys.includes(field.key) && renderChoice(field)}
          </Card>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ change: { padding: 12, gap: 4, borderRadius: radii.control } });
