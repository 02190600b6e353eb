import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Coordinates } from '../../../api/generated/types.gen';
import { Banner } from '../../../components/Banner';
import { CountryField } from '../../destinations/components/CountryField';
import { useCountryNames } from '../../destinations/useCountryNames';
import { useLookUpPointQuery } from '../endpoints';

interface SuggestedCountryFieldProps {
  point: Coordinates | null;
  value: string | null;
  onChange: (countryCode: string | null) => void;
  error?: string;
}

/** Follows the pin until a country is chosen or saved. After that it only offers the pin's country. */
export function SuggestedCountryField({
  point,
  value,
  onChange,
  error,
}: SuggestedCountryFieldProps) {
  const getCountryName = useCountryNames();
  const [isFollowingPin, setIsFollowingPin] = useState(value === null);
  const pinCountryCode = useLookUpPointQuery(point ?? skipToken).currentData?.countryCode;

  const applySuggestion = useEffectEvent(onChange);
  useEffect(() => {
    if (isFollowingPin && pinCountryCode !== undefined) applySuggestion(pinCountryCode);
  }, [isFollowingPin, pinCountryCode]);

  return (
    <>
      <CountryField
        value={value}
        error={error}
        hint={isFollowingPin ? 'Suggested from the pin.' : undefined}
        onChange={(countryCode) => {
          setIsFollowingPin(false);
          onChange(countryCode);
        }}
      />
      {!isFollowingPin && pinCountryCode && pinCountryCode !== value && (
        <Banner
          tone="caution"
          icon="map-marker-alert-outline"
          message={`The pin is in ${getCountryName(pinCountryCode)}.`}
          action={{ label: 'Use it', onPress: () => onChange(pinCountryCode) }}
        />
      )}
    </>
  );
}
