import { api } from '../../api/api';
import type { City, CityList, Country, CountryList } from '../../api/generated/types.gen';
import { vCity, vCityList, vCountry, vCountryList } from '../../api/generated/valibot.gen';

export const COUNTRY_LIST_URL = '/countries';
export const getCountryUrl = (countryCode: string) => `/countries/${countryCode}`;
export const getCityUrl = (cityId: string) => `/cities/${cityId}`;

export const destinationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCountries: build.query<CountryList, void>({
      query: () => ({ url: COUNTRY_LIST_URL, schema: vCountryList, cache: 'permanent' }),
      providesTags: ['Destinations'],
    }),
    listCities: build.query<CityList, void>({
      query: () => ({ url: '/cities', schema: vCityList, cache: 'permanent' }),
      providesTags: ['Destinations'],
    }),
    getCountry: build.query<Country, string>({
      query: (countryCode) => ({
        url: getCountryUrl(countryCode),
        schema: vCountry,
        cache: 'page',
      }),
      providesTags: ['Destinations', 'Incidents'],
    }),
    getCity: build.query<City, string>({
      query: (cityId) => ({ url: getCityUrl(cityId), schema: vCity, cache: 'page' }),
      providesTags: ['Destinations'],
    }),
  }),
});

export const { useListCountriesQuery, useListCitiesQuery, useGetCountryQuery, useGetCityQuery } =
  destinationsApi;

/** The countries, for a secondary subscriber whose mounting must not refetch them. */
export function useLoadedCountriesQuery() {
  return useListCountriesQuery(undefined, { refetchOnMountOrArgChange: false });
}
