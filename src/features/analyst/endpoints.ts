import { api } from '../../api/api';
import type {
  AnalystIncidentPage,
  City,
  ContentPatch,
  ContentReviewList,
  ContentRevision,
  Coordinates,
  Country,
  DeliveryReport,
  Incident,
  IncidentPatch,
  IncidentPreview,
  IncidentPreviewRequest,
  IncidentState,
  NewIncident,
  PointDescription,
} from '../../api/generated/types.gen';
import {
  vAnalystIncidentPage,
  vCity,
  vContentReviewList,
  vContentRevision,
  vCountry,
  vDeliveryReport,
  vIncident,
  vIncidentPreview,
  vPointDescription,
} from '../../api/generated/valibot.gen';
import type { RootStackParamList } from '../../navigation/routes';
import { getCityUrl, getCountryUrl } from '../destinations/endpoints';
import { getIncidentUrl } from '../incidents/endpoints';

const analystApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAnalystIncidents: build.infiniteQuery<AnalystIncidentPage, IncidentState, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: state, pageParam: cursor }) => ({
        url: '/analyst/incidents',
        params: { state, cursor },
        schema: vAnalystIncidentPage,
      }),
      providesTags: ['Incidents'],
    }),
    getDeliveryReport: build.query<DeliveryReport, string>({
      query: (incidentId) => ({
        url: `/incidents/${incidentId}/delivery`,
        schema: vDeliveryReport,
      }),
      providesTags: ['Incidents'],
    }),
    listContentReviews: build.query<ContentReviewList, void>({
      query: () => ({ url: '/content/reviews', schema: vContentReviewList }),
      providesTags: ['Destinations'],
    }),

    // An editor must start from the server's current revision, so these two keep no copy.
    getCurrentIncident: build.query<Incident, string>({
      query: (incidentId) => ({ url: getIncidentUrl(incidentId), schema: vIncident }),
      keepUnusedDataFor: 0,
    }),
    getCurrentDestination: build.query<Country | City, RootStackParamList['ContentEditor']>({
      query: (target) =>
        'cityId' in target
          ? { url: getCityUrl(target.cityId), schema: vCity }
          : { url: getCountryUrl(target.countryCode), schema: vCountry },
      keepUnusedDataFor: 0,
    }),

    lookUpPoint: build.query<PointDescription, Coordinates>({
      query: (data) => ({
        url: '/analyst/point-lookup',
        method: 'POST',
        data,
        schema: vPointDescription,
      }),
    }),
    previewIncident: build.mutation<IncidentPreview, IncidentPreviewRequest>({
      query: (data) => ({
        url: '/incidents/preview',
        method: 'POST',
        data,
        schema: vIncidentPreview,
      }),
    }),
    createIncident: build.mutation<Incident, { newIncident: NewIncident; idempotencyKey: string }>({
      query: ({ newIncident, idempotencyKey }) => ({
        url: '/incidents',
        method: 'POST',
        headers: { 'Idempotency-Key': idempotencyKey },
        data: newIncident,
        schema: vIncident,
      }),
      invalidatesTags: ['Incidents'],
    }),
    updateIncident: build.mutation<Incident, IncidentPatch & { id: string }>({
      query: ({ id, ...data }) => ({
        url: getIncidentUrl(id),
        method: 'PATCH',
        data,
        schema: vIncident,
      }),
      invalidatesTags: ['Incidents'],
    }),
    deleteDraft: build.mutation<null, string>({
      query: (incidentId) => ({ url: getIncidentUrl(incidentId), method: 'DELETE' }),
      invalidatesTags: ['Incidents'],
    }),
    updateContent: build.mutation<ContentRevision, ContentPatch>({
      query: (data) => ({ url: '/content', method: 'PATCH', data, schema: vContentRevision }),
      invalidatesTags: ['Destinations'],
    }),
  }),
});

export const {
  useListAnalystIncidentsInfiniteQuery,
  useGetDeliveryReportQuery,
  useListContentReviewsQuery,
  useGetCurrentIncidentQuery,
  useLazyGetCurrentIncidentQuery,
  useGetCurrentDestinationQuery,
  useLazyGetCurrentDestinationQuery,
  useLookUpPointQuery,
  usePreviewIncidentMutation,
  useCreateIncidentMutation,
  useUpdateIncidentMutation,
  useDeleteDraftMutation,
  useUpdateContentMutation,
} = analystApi;
