import { ToggleRow } from '../../../components/ToggleRow';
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
  const hint =
    typeof matchCount === 'number' ? describeMatchCount(matchCount) : HINT_BY_STATUS[matchCount];
  return (
    <ToggleRow
      isCompact
      title="Enabled"
      subtitle={hint}
      value={values.enabled}
      onChange={onChange}
    />
  );
}
