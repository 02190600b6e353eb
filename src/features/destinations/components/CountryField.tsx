import { useState } from 'react';
import { Flag } from '../../../components/Flag';
import { Field } from '../../../components/form/Field';
import { PickerButton } from '../../../components/form/PickerButton';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme';
import { useCountryNames } from '../useCountryNames';
import { DestinationPickerSheet } from './DestinationPickerSheet';

interface CountryFieldProps {
  /** A country code. */
  value: string | null;
  onChange: (countryCode: string) => void;
  error?: string;
  hint?: string;
}

export function CountryField({ value, onChange, error, hint }: CountryFieldProps) {
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getCountryName = useCountryNames();
  const countryName = value ? getCountryName(value) : undefined;

  return (
    <Field label="Country" error={error} hint={hint}>
      <PickerButton
        label={`Country: ${countryName ?? 'not chosen'}`}
        leading={
          value ? (
            <Flag countryCode={value} size={22} />
          ) : (
            <Icon name="earth" color={colors.secondaryText} />
          )
        }
        hasError={error !== undefined}
        onPress={() => setIsPickerOpen(true)}
      >
        <Text color={value ? colors.text : colors.secondaryText}>{countryName ?? 'Select'}</Text>
      </PickerButton>
      {isPickerOpen && (
        <DestinationPickerSheet
          title="Choose a country"
          kinds={['country']}
          onSelect={({ countryCode }) => {
            setIsPickerOpen(false);
            onChange(countryCode);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
