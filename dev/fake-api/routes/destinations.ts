import { Router } from 'express';
import type {
  CityList,
  ContentPatch,
  ContentReviewList,
  ContentRevision,
  CountryList,
  PointDescription,
  Provenance,
} from '../../../src/api/generated/types.gen';
import { FakeApiError, findOrThrow } from '../http';
import type { FakeState } from '../state';

const ANALYST_PROVENANCE: Provenance = {
  origin: 'analyst',
  source: 'Reviewed by a Farwatch analyst',
  date: null,
  isReviewed: true,
};

export function describeAnyPoint({ cities: [city] }: FakeState): PointDescription {
  if (!city) return { countryCode: null, nearestCity: null };
  return {
    countryCode: city.countryCode,
    nearestCity: { id: city.id, name: city.name, distanceKm: 3 },
  };
}

export function findCountryName(state: Pick<FakeState, 'countries'>, countryCode?: string | null) {
  return state.countries.find(({ code }) => code === countryCode)?.name ?? null;
}

export function createDestinationRouter(state: FakeState): Router {
  const router = Router();
  const getCountry = (countryCode?: string) =>
    findOrThrow(state.countries, ({ code }) => code === countryCode);
  const getCity = (cityId: string) => findOrThrow(state.cities, ({ id }) => id === cityId);

  router.get('/countries', (_request, response) => {
    response.json({ items: state.countries } satisfies CountryList);
  });

  router.get('/countries/:code', (request, response) => {
    response.json(getCountry(request.params.code));
  });

  router.get('/cities', (_request, response) => {
    response.json({ items: state.cities } satisfies CityList);
  });

  router.get('/cities/:id', (request, response) => {
    response.json(getCity(request.params.id));
  });

  router.patch('/content', (request, response) => {
    const patch: ContentPatch = request.body;
    const destination = patch.cityId ? getCity(patch.cityId) : getCountry(patch.countryCode);
    if (patch.revision !== destination.revision) throw new FakeApiError(409, 'stale_revision');

    for (const key of [...Object.keys(patch.sections ?? {}), ...(patch.confirmedSections ?? [])]) {
      Object.assign(destination.sectionProvenance, { [key]: ANALYST_PROVENANCE });
    }
    const revision: ContentRevision = {
      revision: destination.revision + 1,
      riskLevel: patch.riskLevel ?? destination.riskLevel,
      updatedAt: new Date().toISOString(),
    };
    Object.assign(destination.sections, patch.sections);
    Object.assign(destination, revision);
    if (patch.riskLevel !== undefined) destination.hasAnalystLevel = patch.riskLevel !== null;
    response.json(revision);
  });

  router.get('/content/reviews', (_request, response) => {
    const items = state.countries.map(
      ({ code, name, riskLevel, raisedAdvisoryLevel, sectionProvenance }) => ({
        countryCode: code,
        cityId: null,
        name,
        riskLevel,
        raisedAdvisoryLevel,
        unreviewedSectionCount: Object.values(sectionProvenance).filter(
          ({ isReviewed }) => !isReviewed,
        ).length,
      }),
    );
    response.json({ items } satisfies ContentReviewList);
  });

  return router;
}
