import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { describeMatchCount } from '../descriptions';
import type { ProfileFormValues } from '../profileForm';
import { useMatchCount } from '../useMatchCount';

const HINT_BY_STATUS = {
  loading: 'Checking the last 30 days…',
  unknown: 'Switch off to pause these alerts',
};

interface EnabledFieldProps {
  values: ProfileFormValues;
  onChange: (isEnabled: boolean) => void;
}

export function EnabledField({ values, onChange }: EnabledFieldProps) {
  const matchCount = useMatchCount(values);
  return (
    <Row gap={12}>
      <Column flex={1}>
        <Text variant="bodyStrong">Enabled</Text>
        <Text variant="metadata">
          {typeof matchCount === 'number'
            ? describeMatchCount(matchCount)
            : HINT_BY_STATUS[matchCount]}
        </Text>
      </Column>
      <Toggle label="Enabled" value={values.enabled} onChange={onChange} />
    </Row>
  );
}
