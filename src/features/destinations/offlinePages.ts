import { pageSaveChanged, selectIsPageSaved } from '../../api/cacheIndex';
import { describeError } from '../../api/errors';
import type { AppThunk } from '../../store/types';
import type { DestinationReference } from './destination';
import { destinationsApi, getCityUrl, getCountryUrl } from './endpoints';

export const NO_SPACE_MESSAGE =
  'There is no room left. Remove a saved page, or free some space on your phone.';

export function getPageUrl({ kind, id }: DestinationReference): string {
  return kind === 'country' ? getCountryUrl(id) : getCityUrl(id);
}

/** Protects a cached page from eviction. Returns false if the page did not fit in the cache. */
export function markPageSaved(page: DestinationReference): AppThunk<boolean> {
  return (dispatch, getState) => {
    const url = getPageUrl(page);
    dispatch(pageSaveChanged({ url, isSaved: true }));
    return selectIsPageSaved(getState(), url);
  };
}

/** Fetches and saves a page. `errorMessage` is for the user. */
export function downloadPage(
  page: DestinationReference,
): AppThunk<Promise<{ errorMessage?: string }>> {
  return async (dispatch) => {
    const { getCountry, getCity } = destinationsApi.endpoints;
    const options = { forceRefetch: true, subscribe: false };
    const { error } = await (page.kind === 'country'
      ? dispatch(getCountry.initiate(page.id, options))
      : dispatch(getCity.initiate(page.id, options)));

    // A copy from an earlier visit is worth saving even if the request failed.
    if (dispatch(markPageSaved(page))) return {};
    return { errorMessage: error ? describeError(error) : NO_SPACE_MESSAGE };
  };
}
