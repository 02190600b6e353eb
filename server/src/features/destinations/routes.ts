import type { Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import type {
  City,
  CityList,
  ContentReviewList,
  ContentRevision,
  Country,
  CountryList,
  GetCityData,
  GetCountryData,
  UpdateContentData,
} from '../../http/generated/types.gen.js';
import type { ApiRequest } from '../../http/types.js';
import { getSession } from '../auth/access.js';
import { updateContent } from './content-edits.js';
import { getCity, getCountry, listCities, listContentReviews, listCountries } from './queries.js';

export function addDestinationRoutes(router: Router, { database }: AppContext): void {
  router.get('/countries', async (_request, response: Response<CountryList>) => {
    response.json({ items: await listCountries(database) });
  });

  router.get(
    '/countries/:code',
    async (request: ApiRequest<GetCountryData>, response: Response<Country>) => {
      response.json(await getCountry(database, request.params.code));
    },
  );

  router.get('/cities', async (_request, response: Response<CityList>) => {
    response.json({ items: await listCities(database) });
  });

  router.get('/cities/:id', async (request: ApiRequest<GetCityData>, response: Response<City>) => {
    response.json(await getCity(database, request.params.id));
  });

  router.patch(
    '/content',
    async (request: ApiRequest<UpdateContentData>, response: Response<ContentRevision>) => {
      response.json(await updateContent(database, getSession(request).userId, request.body));
    },
  );

  router.get('/content/reviews', async (_request, response: Response<ContentReviewList>) => {
    response.json({ items: await listContentReviews(database) });
  });
}
