import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { persistSlice } from '../store/persistSlice';

const cacheRecordSchema = v.object({
  /** A `page` is evicted when space runs out, unless the user saved it. */
  policy: v.picklist(['page', 'permanent']),
  isSaved: v.boolean(),
  sizeBytes: v.number(),
  fetchedAt: v.string(),
  openedAt: v.string(),
});
const cacheIndexSchema = v.object({ records: v.record(v.string(), cacheRecordSchema) });

export type CacheRecord = v.InferOutput<typeof cacheRecordSchema>;
export type CachePolicy = CacheRecord['policy'];

interface StoredReply {
  url: string;
  policy: CachePolicy;
  sizeBytes: number;
  time: string;
}

const initialState: v.InferOutput<typeof cacheIndexSchema> = { records: {} };

/** Describes each cached reply by its URL. The replies themselves are in replyCache.ts. */
const cacheIndexSlice = createSlice({
  name: 'cacheIndex',
  initialState,
  reducers: {
    replyStored({ records }, { payload }: PayloadAction<StoredReply>) {
      const { url, policy, sizeBytes, time } = payload;
      const isSaved = records[url]?.isSaved ?? false;
      records[url] = { policy, sizeBytes, isSaved, fetchedAt: time, openedAt: time };
    },
    replyOpened({ records }, { payload }: PayloadAction<{ url: string; time: string }>) {
      const record = records[payload.url];
      if (record) record.openedAt = payload.time;
    },
    repliesEvicted({ records }, { payload: urls }: PayloadAction<string[]>) {
      for (const url of urls) delete records[url];
    },
    /** Has no effect on a page that is not cached, as when saved pages fill the cache. */
    pageSaveChanged({ records }, { payload }: PayloadAction<{ url: string; isSaved: boolean }>) {
      const record = records[payload.url];
      if (record) record.isSaved = payload.isSaved;
    },
  },
  selectors: {
    selectCacheRecords: ({ records }) => records,
    selectIsPageSaved: ({ records }, url: string) => records[url]?.isSaved ?? false,
    selectFetchTime: ({ records }, url: string) => records[url]?.fetchedAt,
  },
});

export const cacheIndexReducer = persistSlice(cacheIndexSlice, cacheIndexSchema);
export const { replyStored, replyOpened, repliesEvicted, pageSaveChanged } =
  cacheIndexSlice.actions;
export const { selectCacheRecords, selectIsPageSaved, selectFetchTime } = cacheIndexSlice.selectors;
