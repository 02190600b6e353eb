import { Router } from 'express';
import type { ProfileList, ProfilePreview } from '../../../src/api/generated/types.gen';
import { buildProfile } from '../builders';
import { findOrThrow, getUser } from '../http';
import type { FakeState } from '../state';
import { findCountryName } from './destinations';

export function createProfileRouter(state: FakeState): Router {
  const router = Router();

  router.get('/profiles', (request, response) => {
    response.json({ items: getUser(state, request).profiles, maxCount: 20 } satisfies ProfileList);
  });

  router.post('/profiles', (request, response) => {
    const areaName = findCountryName(state, request.body.countryCode);
    const profile = buildProfile({ countryCode: null, areaName, ...request.body });
    getUser(state, request).profiles.push(profile);
    response.status(201).json(profile);
  });

  router.post('/profiles/preview', (_request, response) => {
    response.json({ matchCount: 4 } satisfies ProfilePreview);
  });

  router.patch('/profiles/:id', (request, response) => {
    const profile = findOrThrow(
      getUser(state, request).profiles,
      ({ id }) => id === request.params.id,
    );
    Object.assign(profile, request.body);
    profile.areaName = findCountryName(state, profile.countryCode);
    response.json(profile);
  });

  router.delete('/profiles/:id', (request, response) => {
    const user = getUser(state, request);
    user.profiles = user.profiles.filter(({ id }) => id !== request.params.id);
    response.status(204).end();
  });

  return router;
}
