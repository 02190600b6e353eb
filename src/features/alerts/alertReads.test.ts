import type { UnknownAction } from '@reduxjs/toolkit';
import { buildAlert, buildIncident } from '../../../dev/fake-api/builders';
import {
  alertOpened,
  alertReadsSlice,
  countUnreadAlerts,
  isAlertUnread,
  MAX_SENT_READ_COUNT,
  readSent,
} from './alertReads';

const alert = buildAlert(buildIncident());
const updatedAlert = { ...alert, revision: 2 };

function getReadsAfter(...actions: UnknownAction[]) {
  return actions.reduce(alertReadsSlice.reducer, alertReadsSlice.getInitialState()).reads;
}

it('leaves a newer revision unread', () => {
  const reads = getReadsAfter(alertOpened(alert));

  expect(isAlertUnread(updatedAlert, reads)).toBe(true);
});

it('keeps a newer revision read when an older one is opened', () => {
  const reads = getReadsAfter(alertOpened(updatedAlert), alertOpened(alert));

  expect(isAlertUnread(updatedAlert, reads)).toBe(false);
});

it('keeps a newer read unsent when an older one is acknowledged', () => {
  const reads = getReadsAfter(alertOpened(alert), alertOpened(updatedAlert), readSent(alert));

  expect(reads).toEqual([{ id: alert.id, revision: 2, isSent: false }]);
});

it('drops the oldest sent read past the limit, but no unsent read', () => {
  const laterActions = Array.from({ length: MAX_SENT_READ_COUNT + 1 }, (_, index) => {
    const read = { id: `sent-${index}`, revision: 1 };
    return [alertOpened(read), readSent(read)];
  });

  const reads = getReadsAfter(alertOpened(alert), ...laterActions.flat());

  expect(reads.slice(0, 2).map(({ id }) => id)).toEqual([alert.id, 'sent-1']);
});

it('subtracts a read that the server had not counted', () => {
  const page = { items: [alert], nextCursor: 'next', unreadCount: 40 };

  expect(countUnreadAlerts([page], getReadsAfter(alertOpened(alert)))).toBe(39);
});

it('does not subtract a read that the server has counted', () => {
  const page = {
    items: [{ ...alert, readAt: alert.createdAt }],
    nextCursor: 'next',
    unreadCount: 39,
  };

  expect(countUnreadAlerts([page], getReadsAfter(alertOpened(alert)))).toBe(39);
});
