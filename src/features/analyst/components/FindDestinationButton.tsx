import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { DestinationPickerSheet } from '../../destinations/components/DestinationPickerSheet';

export function FindDestinationButton() {
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Button label="Find a country or city" icon="magnify" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <DestinationPickerSheet
          title="Edit a destination"
          kinds={['country', 'city']}
          onSelect={({ kind, id }) => {
            setIsPickerOpen(false);
            navigation.navigate(
              'ContentEditor',
              kind === 'city' ? { cityId: id } : { countryCode: id },
            );
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
