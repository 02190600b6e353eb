import type { Page } from '@playwright/test';

/** Holds requests to `path` until the returned function is called, for a loading state. */
export async function holdRequests(page: Page, path: RegExp): Promise<() => void> {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(
    (url) => path.test(url.pathname),
    (route) => release.then(() => route.fallback()),
  );
  return releaseRequests;
}

/** Answers requests to `path` with a server error until the returned function is called. */
export async function failRequests(page: Page, path: RegExp): Promise<() => Promise<void>> {
  const isMatch = (url: URL) => path.test(url.pathname);
  const problem = { type: 'about:blank', title: 'Error', status: 500, code: 'internal_error' };
  await page.route(isMatch, (route) => route.fulfill({ status: 500, json: problem }));
  return () => page.unroute(isMatch);
}
