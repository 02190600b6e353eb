import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import type { AppThunk } from '../store/types';
import { repliesEvicted, replyStored, selectCacheRecords, type CachePolicy } from './cacheIndex';
import type { ApiReply, ApiRequest } from './client';
import { findPagesToEvict, MAX_REPLY_BYTES } from './eviction';

const KEY_PREFIX = 'reply:';

/** An entry that is unreadable or fails `schema` is a miss. */
export async function readCachedReply({
  url,
  schema = v.never(),
}: ApiRequest): Promise<ApiReply | undefined> {
  const entrySchema = v.object({ data: schema, etag: v.optional(v.string()) });
  const entry = await AsyncStorage.getItem(KEY_PREFIX + url).catch(() => null);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), entrySchema), entry);
  return result.success ? result.output : undefined;
}

function evictReplies(urls: string[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (urls.length === 0) return;
    dispatch(repliesEvicted(urls));
    await AsyncStorage.multiRemove(urls.map((url) => KEY_PREFIX + url));
  };
}

/** Stores `reply` if it fits. Storage calls start before the first await, so a later wipe covers them. */
export function storeReply(
  url: string,
  policy: CachePolicy,
  reply: ApiReply,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = JSON.stringify(reply);
    const sizeBytes = new TextEncoder().encode(entry).length;
    const records = selectCacheRecords(getState());
    const evictedUrls = policy === 'page' ? findPagesToEvict(records, url, sizeBytes) : [];
    if (sizeBytes > MAX_REPLY_BYTES || !evictedUrls) return;

    dispatch(replyStored({ url, policy, sizeBytes, time: new Date().toISOString() }));
    try {
      await Promise.all([
        dispatch(evictReplies(evictedUrls)),
        AsyncStorage.setItem(KEY_PREFIX + url, entry),
      ]);
    } catch {
      // The phone's storage is full. The reply still shows, but is not available offline.
      dispatch(repliesEvicted([url]));
    }
  };
}

export async function deleteCachedReplies(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
