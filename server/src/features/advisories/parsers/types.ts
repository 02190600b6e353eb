import type { AdvisoryText, StoredAdvisory } from '../../../database/tables/destinations.js';

export interface ParsedAdvisory extends Omit<StoredAdvisory, 'origin'> {
  /** The publisher's name for the destination. */
  name: string;
  /** Absent in a file that has levels only. */
  content?: AdvisoryText['content'];
}

export interface UnmappedEntry {
  name: string;
  reason: string;
}

export interface AdvisoryFile {
  /** When the publisher generated the file, or else the time of its newest entry. */
  generatedAt: string;
  advisories: ParsedAdvisory[];
  unmappedEntries: UnmappedEntry[];
}
