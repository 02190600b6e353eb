import { api } from '../../api/api';
import type {
  Incident,
  IncidentList,
  IncidentWindow,
  NearbyIncidentList,
} from '../../api/generated/types.gen';
import { vIncident, vIncidentList, vNearbyIncidentList } from '../../api/generated/valibot.gen';

export const NEARBY_INCIDENTS_URL = '/incidents/nearby';
export const getIncidentListUrl = (window: IncidentWindow) => `/incidents?window=${window}`;
export const getIncidentUrl = (incidentId: string) => `/incidents/${incidentId}`;

const incidentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listIncidents: build.query<IncidentList, IncidentWindow>({
      query: (window) => ({
        url: getIncidentListUrl(window),
        schema: vIncidentList,
        cache: 'page',
      }),
      providesTags: ['Incidents'],
    }),
    listNearbyIncidents: build.query<NearbyIncidentList, void>({
      query: () => ({ url: NEARBY_INCIDENTS_URL, schema: vNearbyIncidentList, cache: 'permanent' }),
      providesTags: ['Incidents', 'Location'],
    }),
    getIncident: build.query<Incident, string>({
      query: (incidentId) => ({
        url: getIncidentUrl(incidentId),
        schema: vIncident,
        cache: 'page',
      }),
      providesTags: ['Incidents', 'Location'],
    }),
  }),
});

export const { useListIncidentsQuery, useListNearbyIncidentsQuery, useGetIncidentQuery } =
  incidentsApi;
