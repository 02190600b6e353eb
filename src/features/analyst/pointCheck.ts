import type { PointDescription } from '../../api/generated/types.gen';
import { formatDistance } from '../../format/text';

/** Says where the pin is, and whether that is in the country that the analyst chose. */
export function checkPoint(
  { countryCode, nearestCity }: PointDescription,
  chosenCountryCode: string,
  getCountryName: (countryCode: string) => string,
): { isInCountry: boolean; message: string } {
  const area = countryCode ? `in ${getCountryName(countryCode)}` : 'at sea';
  const distance = nearestCity
    ? `${formatDistance(nearestCity.distanceKm).toLowerCase()} from ${nearestCity.name}`
    : 'far from any city we cover';
  const position = `The pin is ${area}, ${distance}.`;

  const isInCountry = countryCode === chosenCountryCode;
  const warning = `You chose ${getCountryName(chosenCountryCode)}: check the pin and the country.`;
  return { isInCountry, message: isInCountry ? position : `${position} ${warning}` };
}
