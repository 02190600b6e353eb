import type { AnalystContent } from '../../../database/tables/destinations.js';
import type { Provenance, SectionKey } from '../../../http/generated/types.gen.js';
import { createProvenance } from '../provenance.js';

export interface Section {
  text: string;
  provenance: Provenance;
}

function applyAnalystSection(
  composed: Section,
  edit: AnalystContent['sections'][SectionKey],
): Section {
  if (!edit) return composed;
  const { action, text, date } = edit;
  if (action === 'edited') {
    return {
      text,
      provenance: createProvenance('Edited by a Farwatch analyst', [date], 'analyst'),
    };
  }
  // A confirmation covers the text that the analyst read, and must not hold back newer advice.
  if (text !== composed.text) return composed;
  const source = 'Reviewed by a Farwatch analyst';
  return { text, provenance: { ...composed.provenance, source, date, isReviewed: true } };
}

/** Returns a page's section columns, in which an analyst's work takes precedence. */
export function buildSectionColumns<Key extends SectionKey>(
  composedSections: Record<Key, Section>,
  analystContent: AnalystContent,
) {
  const sections = {} as Record<Key, string>;
  const sectionProvenance = {} as Record<Key, Provenance>;
  let unreviewedSectionCount = 0;
  for (const key of Object.keys(composedSections) as Key[]) {
    const section = applyAnalystSection(composedSections[key], analystContent.sections[key]);
    sections[key] = section.text;
    sectionProvenance[key] = section.provenance;
    if (!section.provenance.isReviewed) unreviewedSectionCount += 1;
  }
  return { sections, sectionProvenance, unreviewedSectionCount };
}
