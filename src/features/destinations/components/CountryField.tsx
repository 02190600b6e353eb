import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Flag } from '../../../components/Flag';
import { Field } from '../../../components/form/Field';
import { useInputBoxStyle } from '../../../components/form/Input';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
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
  const boxStyle = useInputBoxStyle(error !== undefined);
  const getCountryName = useCountryNames();
  const countryName = value ? getCountryName(value) : undefined;

  return (
    <Field label="Country" error={error} hint={hint}>
      <Touchable
        aria-label={`Country: ${countryName ?? 'not chosen'}`}
        onPress={() => setIsPickerOpen(true)}
        style={boxStyle}
      >
        {value ? (
          <Flag countryCode={value} size={22} />
        ) : (
          <Icon name="earth" color={colors.secondaryText} />
        )}
        <Text color={value ? colors.text : colors.secondaryText} style={styles.value}>
          {countryName ?? 'Select'}
        </Text>
        <Icon name="chevron-down" color={colors.secondaryText} />
      </Touchable>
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

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 8 } });
