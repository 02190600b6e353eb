import { useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { Input } from './Input';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, autoFocus }: SearchInputProps) {
  const { colors } = useTheme();
  return (
    <Input
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            color={colors.outline}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
