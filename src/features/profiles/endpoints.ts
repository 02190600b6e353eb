import { api } from '../../api/api';
import type {
  NewProfile,
  Profile,
  ProfileCriteria,
  ProfileList,
  ProfilePatch,
  ProfilePreview,
} from '../../api/generated/types.gen';
import { vProfile, vProfileList, vProfilePreview } from '../../api/generated/valibot.gen';

export const PROFILES_URL = '/profiles';

const profilesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProfiles: build.query<ProfileList, void>({
      query: () => ({ url: PROFILES_URL, schema: vProfileList, cache: 'permanent' }),
      providesTags: ['Profiles'],
    }),
    previewProfile: build.query<ProfilePreview, ProfileCriteria>({
      query: (criteria) => ({
        method: 'POST',
        url: `${PROFILES_URL}/preview`,
        data: criteria,
        schema: vProfilePreview,
      }),
      providesTags: ['Incidents', 'Location'],
    }),
    createProfile: build.mutation<Profile, NewProfile>({
      query: (profile) => ({ method: 'POST', url: PROFILES_URL, data: profile, schema: vProfile }),
      // Lists the profile without waiting for the refetch.
      async onQueryStarted(_profile, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => undefined);
        if (!reply) return;
        dispatch(
          profilesApi.util.updateQueryData('listProfiles', undefined, ({ items }) => {
            if (!items.some(({ id }) => id === reply.data.id)) items.push(reply.data);
          }),
        );
      },
      invalidatesTags: ['Profiles'],
    }),
    updateProfile: build.mutation<Profile, ProfilePatch & { id: string }>({
      query: ({ id, ...patch }) => ({
        method: 'PATCH',
        url: `${PROFILES_URL}/${id}`,
        data: patch,
        schema: vProfile,
      }),
      // Shows the change at once, and takes it back if the request fails.
      onQueryStarted({ id, ...patch }, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          profilesApi.util.updateQueryData('listProfiles', undefined, ({ items }) => {
            const profile = items.find((item) => item.id === id);
            if (profile) Object.assign(profile, patch);
          }),
        );
        queryFulfilled.catch(undo);
      },
      invalidatesTags: ['Profiles'],
    }),
    deleteProfile: build.mutation<void, string>({
      query: (profileId) => ({ method: 'DELETE', url: `${PROFILES_URL}/${profileId}` }),
      onQueryStarted(profileId, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          profilesApi.util.updateQueryData('listProfiles', undefined, (list) => {
            list.items = list.items.filter(({ id }) => id !== profileId);
          }),
        );
        queryFulfilled.catch(undo);
      },
      invalidatesTags: ['Profiles'],
    }),
  }),
});

export const {
  useListProfilesQuery,
  usePreviewProfileQuery,
  useCreateProfileMutation,
  useUpdateProfileMutation,
  useDeleteProfileMutation,
} = profilesApi;

/** The profiles, for a secondary subscriber whose mounting must not refetch them. */
export function useLoadedProfilesQuery() {
  return useListProfilesQuery(undefined, { refetchOnMountOrArgChange: false });
}
