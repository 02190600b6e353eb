import { describeError } from '../../api/errors';
import type { Incident } from '../../api/generated/types.gen';
import { isPublished } from './incidentValues';

/** Tells an analyst why a save did not go through, and what to do next. */
export interface Notice {
  title: string;
  message: string;
}

const MERGE_MESSAGE = "Your edits are still here, but aren't saved yet. Check them and try again.";

export const DELETED_DRAFT_NOTICE: Notice = {
  title: 'This draft was deleted',
  message: 'Your text is still here. Save or publish it as a new incident.',
};

export const CHANGED_PAGE_NOTICE: Notice = {
  title: 'This page changed while you were editing',
  message: MERGE_MESSAGE,
};

export const EARLIER_PUBLICATION_NOTICE: Notice = {
  title: 'Your earlier version was published',
  message: 'The edits you made since are still here. Publish them as an update.',
};

export function describeEarlierAttempt(incident: Incident): Notice {
  return isPublished(incident)
    ? EARLIER_PUBLICATION_NOTICE
    : { title: 'Your earlier version was saved as a draft', message: MERGE_MESSAGE };
}

export function describeNewRevision(base: Incident, current: Incident): Notice {
  const notes = current.revisions
    .filter(({ revision, updateNote }) => revision > base.revision && updateNote)
    .map(({ updateNote }) => `Update note: “${updateNote}”`);
  return {
    title:
      isPublished(current) && !isPublished(base)
        ? 'This draft was published while you were editing'
        : 'This incident changed while you were editing',
    message: [MERGE_MESSAGE, ...notes].join('\n'),
  };
}

export function describeSaveError(error: unknown): string {
  return describeError(error, {
    timeout: 'No answer from Farwatch. Try again: nothing is sent twice.',
    stale_revision: 'Another analyst has just updated this. Read the update, then try again.',
    incident_closed: "This incident has been closed, so it can't be changed.",
    incident_published: 'Another analyst has published it.',
  });
}
