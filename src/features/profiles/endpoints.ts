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

export const profilesApi = api.injectEndpoints({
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
      invalidatesTags: ['Profiles'],
    }),
    updateProfile: build.mutation<Profile, ProfilePatch & { id: string }>({
      query: ({ id, ...patch }) => ({
        method: 'PATCH',
        url: `${PROFILES_URL}/${id}`,
        data: patch,
        schema: vProfile,
      }),
      invalidatesTags: ['Profiles'],
    }),
    deleteProfile: build.mutation<void, string>({
      query: (profileId) => ({ method: 'DELETE', url: `${PROFILES_URL}/${profileId}` }),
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
