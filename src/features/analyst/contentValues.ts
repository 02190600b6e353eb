import * as v from 'valibot';
import type {
  City,
  ContentPatch,
  Country,
  SectionEdits,
  SectionKey,
} from '../../api/generated/types.gen';
import { vSectionKey, vSectionText } from '../../api/generated/valibot.gen';
import { listChangedKeys, mergeChanges, pickChanges, type Conflict } from './merge';

/** Each section is a top-level field, so that a merge treats the sections separately. */
export type ContentValues = SectionEdits & {
  /** Null follows the advisories or, for a city, its country. */
  riskLevel: number | null;
  /** The analyst keeps `riskLevel` in spite of a raised advisory. */
  isLevelConfirmed: boolean;
  confirmedSections: SectionKey[];
  restoredSections: SectionKey[];
};

const sectionSchema = v.message(vSectionText, ({ type }) =>
  type === 'max_length' ? 'This section is too long' : "A section can't be empty",
);

export const contentSchema: v.GenericSchema<ContentValues> = v.object({
  ...v.entriesFromList(vSectionKey.options, v.optional(sectionSchema)),
  riskLevel: v.nullable(v.number()),
  isLevelConfirmed: v.boolean(),
  confirmedSections: v.array(vSectionKey),
  restoredSections: v.array(vSectionKey),
});

export function isCity(destination: Country | City): destination is City {
  return 'id' in destination;
}

export function getContentValues(destination: Country | City): ContentValues {
  return {
    riskLevel: destination.hasAnalystLevel ? destination.riskLevel : null,
    isLevelConfirmed: false,
    confirmedSections: [],
    restoredSections: [],
    ...destination.sections,
  };
}

/** Holds only what the analyst touched, because the server marks all that it receives as reviewed. */
export function buildContentPatch(
  destination: Country | City,
  values: ContentValues,
): ContentPatch {
  const changes = pickChanges(getContentValues(destination), values);
  const { riskLevel, isLevelConfirmed, confirmedSections, restoredSections, ...sections } = changes;
  return {
    revision: destination.revision,
    riskLevel: isLevelConfirmed ? values.riskLevel : riskLevel,
    sections,
    confirmedSections,
    restoredSections,
  };
}

/** Also drops the decision to confirm or restore what changed after the analyst read it. */
export function mergeContentChanges(conflict: Conflict<ContentValues>): ContentValues {
  const remoteKeys = listChangedKeys(conflict.base, conflict.remote);
  const { isLevelConfirmed, confirmedSections, restoredSections } = conflict.local;
  return {
    ...mergeChanges(conflict),
    isLevelConfirmed: isLevelConfirmed && !remoteKeys.includes('riskLevel'),
    confirmedSections: confirmedSections.filter((key) => !remoteKeys.includes(key)),
    restoredSections: restoredSections.filter((key) => !remoteKeys.includes(key)),
  };
}
