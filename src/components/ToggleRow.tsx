import { ListRow, type ListRowProps } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  const toggle = <Toggle label={rowProps.title} value={value} onChange={onChange} />;
  return <ListRow {...rowProps} trailing={toggle} />;
}
