import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';

interface ToggleRowProps {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ hint, ...toggleProps }: ToggleRowProps) {
  return (
    <ListRow title={toggleProps.label} subtitle={hint} trailing={<Toggle {...toggleProps} />} />
  );
}
