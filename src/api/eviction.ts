import type { CacheRecord } from './cacheIndex';

// Android limits AsyncStorage to about 2 MB an entry and 6 MB in all.
export const MAX_REPLY_BYTES = 1_000_000;
export const MAX_TOTAL_PAGE_BYTES = 3_500_000;

/**
 * Returns the URLs to evict, least recently opened first, so that a page of `sizeBytes` fits at
 * `url`. Returns null if saved pages leave no room for it.
 */
export function findPagesToEvict(
  records: Record<string, CacheRecord>,
  url: string,
  sizeBytes: number,
): string[] | null {
  const otherPages = Object.entries(records)
    .map(([pageUrl, record]) => ({ url: pageUrl, ...record }))
    .filter((page) => page.policy === 'page' && page.url !== url)
    .sort((first, second) => Date.parse(first.openedAt) - Date.parse(second.openedAt));

  let totalBytes = otherPages.reduce((sum, page) => sum + page.sizeBytes, sizeBytes);
  const evictedUrls: string[] = [];
  for (const page of otherPages) {
    if (totalBytes > MAX_TOTAL_PAGE_BYTES && !page.isSaved) {
      evictedUrls.push(page.url);
      totalBytes -= page.sizeBytes;
    }
  }
  return totalBytes > MAX_TOTAL_PAGE_BYTES ? null : evictedUrls;
}
