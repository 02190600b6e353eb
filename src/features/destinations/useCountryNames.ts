import { useLoadedCountriesQuery } from './endpoints';

/** Returns a function that names a country, or gives its code while the list is unavailable. */
export function useCountryNames(): (countryCode: string) => string {
  const { data } = useLoadedCountriesQuery();
  return (countryCode) => data?.items.find(({ code }) => code === countryCode)?.name ?? countryCode;
}
