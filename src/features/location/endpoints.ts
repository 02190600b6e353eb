import { api } from '../../api/api';
import type { LocationUpload, StoredLocation } from '../../api/generated/types.gen';
import { vStoredLocation } from '../../api/generated/valibot.gen';

export const { updateLocation, deleteLocation } = api.injectEndpoints({
  endpoints: (build) => ({
    updateLocation: build.mutation<StoredLocation, LocationUpload>({
      query: (upload) => ({
        method: 'PUT',
        url: '/location',
        data: upload,
        schema: vStoredLocation,
      }),
      invalidatesTags: (_result, error) => (error ? [] : ['Location']),
    }),
    deleteLocation: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/location' }),
      invalidatesTags: (_result, error) => (error ? [] : ['Location']),
    }),
  }),
}).endpoints;
