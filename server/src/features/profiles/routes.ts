import type { Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import type {
  CreateProfileData,
  DeleteProfileData,
  PreviewProfileData,
  Profile,
  ProfileList,
  ProfilePreview,
  UpdateProfileData,
} from '../../http/generated/types.gen.js';
import type { ApiRequest } from '../../http/types.js';
import { getSession } from '../auth/access.js';
import {
  createProfile,
  deleteProfile,
  listProfiles,
  previewProfile,
  updateProfile,
} from './service.js';

export function addProfileRoutes(router: Router, { database }: AppContext): void {
  router.get('/profiles', async (request, response: Response<ProfileList>) => {
    response.json(await listProfiles(database, getSession(request).userId));
  });

  router.post(
    '/profiles',
    async (request: ApiRequest<CreateProfileData>, response: Response<Profile>) => {
      const { userId } = getSession(request);
      response.status(201).json(await createProfile(database, userId, request.body));
    },
  );

  router.post(
    '/profiles/preview',
    async (request: ApiRequest<PreviewProfileData>, response: Response<ProfilePreview>) => {
      const { userId } = getSession(request);
      response.json(await previewProfile(database, userId, request.body));
    },
  );

  router.patch(
    '/profiles/:id',
    async (request: ApiRequest<UpdateProfileData>, response: Response<Profile>) => {
      const { userId } = getSession(request);
      response.json(await updateProfile(database, { id: request.params.id, userId }, request.body));
    },
  );

  router.delete('/profiles/:id', async (request: ApiRequest<DeleteProfileData>, response) => {
    const { userId } = getSession(request);
    await deleteProfile(database, { id: request.params.id, userId });
    response.status(204).end();
  });
}
