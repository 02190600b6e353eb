import type { ClosureReason, IncidentStatus, PushText } from '../../http/generated/types.gen.js';

interface PushTextSource {
  title: string;
  advice: string;
  threatLevel: number;
  locationLabel: string;
  status: IncidentStatus;
  closureReason: ClosureReason | null;
}

const LEVEL_NAMES = ['Low', 'Moderate', 'Medium', 'High', 'Extreme'];

// An FCM payload holds the text twice, and must fit in 4,096 bytes with the longest device token.
const MAX_TITLE_BYTE_COUNT = 500;
const MAX_BODY_BYTE_COUNT = 750;

const graphemeSegmenter = new Intl.Segmenter();

function countJsonBytes(text: string): number {
  return Buffer.byteLength(JSON.stringify(text)) - '""'.length;
}

function truncateText(text: string, maxByteCount: number): string {
  let byteCount = 0;
  for (const { segment, index } of graphemeSegmenter.segment(text)) {
    byteCount += countJsonBytes(segment);
    if (byteCount > maxByteCount) return `${text.slice(0, index)}…`;
  }
  return text;
}

/** A closure omits the advice, so that an all-clear never reads as a new threat. */
export function buildPushText(incident: PushTextSource): PushText {
  const { title, advice, threatLevel, locationLabel, status, closureReason } = incident;
  if (status === 'closed') {
    return closureReason === 'retracted'
      ? { title: `Withdrawn: ${title}`, body: `${locationLabel}. This report has been withdrawn.` }
      : { title: `Closed: ${title}`, body: `${locationLabel}. This incident is resolved.` };
  }
  const prefix = status === 'updated' ? 'Update' : LEVEL_NAMES[threatLevel - 1];
  return {
    title: truncateText(`${prefix}: ${title}`, MAX_TITLE_BYTE_COUNT),
    body: truncateText(`${locationLabel}. ${advice}`, MAX_BODY_BYTE_COUNT),
  };
}
