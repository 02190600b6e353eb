import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Alert, AlertPage } from '../../api/generated/types.gen';
import { persistSlice } from '../../store/persistSlice';

/** A sent read is kept to override list replies, slow or cached, that predate it. */
export const MAX_SENT_READ_COUNT = 200;

const readSchema = v.object({ id: v.string(), revision: v.number(), isSent: v.boolean() });
const stateSchema = v.object({ reads: v.array(readSchema) });

type LocalRead = v.InferOutput<typeof readSchema>;
export type AlertRevision = Pick<Alert, 'id' | 'revision'>;
export type AlertReadState = Pick<Alert, 'id' | 'revision' | 'readAt'>;

function hasRead(reads: LocalRead[], alert: AlertRevision): boolean {
  return reads.some(({ id, revision }) => id === alert.id && revision >= alert.revision);
}

export function isAlertUnread(alert: AlertReadState, reads: LocalRead[]): boolean {
  return alert.readAt === null && !hasRead(reads, alert);
}

/** The server's count, less the reads that it had not received when it answered. */
export function countUnreadAlerts(pages: AlertPage[], reads: LocalRead[]): number {
  const locallyReadAlerts = pages
    .flatMap((page) => page.items)
    .filter((alert) => alert.readAt === null && hasRead(reads, alert));
  return Math.max(0, (pages[0]?.unreadCount ?? 0) - locallyReadAlerts.length);
}

const initialState: v.InferOutput<typeof stateSchema> = { reads: [] };

/** The latest revision of each alert that was opened on this phone, oldest read first. */
export const alertReadsSlice = createSlice({
  name: 'alertReads',
  initialState,
  reducers: {
    alertOpened(state, { payload: { id, revision } }: PayloadAction<AlertRevision>) {
      if (hasRead(state.reads, { id, revision })) return;
      state.reads = state.reads.filter((read) => read.id !== id);
      state.reads.push({ id, revision, isSent: false });
    },
    readSent(state, { payload: { id, revision } }: PayloadAction<AlertRevision>) {
      const sentRead = state.reads.find((read) => read.id === id && read.revision === revision);
      if (sentRead) sentRead.isSent = true;
      const firstKeptIndex = state.reads.length - MAX_SENT_READ_COUNT;
      state.reads = state.reads.filter((read, index) => !read.isSent || index >= firstKeptIndex);
    },
  },
  selectors: {
    selectReads: ({ reads }) => reads,
    selectNextUnsentRead: ({ reads }) => reads.find((read) => !read.isSent),
  },
});

export const alertReadsReducer = persistSlice(alertReadsSlice, stateSchema);
export const { alertOpened, readSent } = alertReadsSlice.actions;
export const { selectReads, selectNextUnsentRead } = alertReadsSlice.selectors;
