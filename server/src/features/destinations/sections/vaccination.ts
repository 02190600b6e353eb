import type { HealthFacts } from '../../../database/tables/destinations.js';
import { formatCountryName } from '../country-name.js';
import { escapeMarkdown, formatField, formatList, formatTopic, joinBlocks } from '../markdown.js';
import { createProvenance, UNVERIFIED_SOURCE } from '../provenance.js';
import type { CountryContext } from '../types.js';
import type { Section } from './section.js';

const CLINIC_ADVICE =
  'See a travel clinic about six weeks before you leave, and check that your routine vaccinations, including measles, are up to date.';

const YELLOW_FEVER_RISKS: Record<HealthFacts['yellowFeverRisk'], string> = {
  none: 'None reported.',
  low: 'Low. Whether you need the vaccine depends on your itinerary.',
  present: 'Present in all or part of the country. Ask about the vaccine.',
};

const CERTIFICATE_RULES: Record<HealthFacts['yellowFeverCertificate'], string> = {
  not_required: 'Not required for entry.',
  from_risk_countries:
    'Required if you arrive from a country with yellow fever. A transit stop there may count.',
  required: 'Required for entry. It becomes valid 10 days after vaccination.',
  '': 'Our source does not say. Check the entry rules before you book.',
};

const MALARIA_RISKS: Record<HealthFacts['malariaRisk'], string> = {
  none: 'Our source reports no malaria risk.',
  some_areas:
    'Malaria occurs in some areas. Ask whether your itinerary calls for tablets, and prevent mosquito bites.',
  widespread:
    'Malaria is a risk across much or all of the country. Ask about tablets, which you start before you leave, and prevent mosquito bites. Get urgent care for a fever during or after the trip.',
  '': 'Our source does not state the malaria risk. Ask at the clinic.',
};

export function composeVaccination({ country }: CountryContext): Section {
  const { health } = country.baseline;
  if (!health) {
    const notice = `Our sources have no vaccination advice for ${formatCountryName(country)}.`;
    return {
      text: joinBlocks(escapeMarkdown(notice), CLINIC_ADVICE),
      provenance: createProvenance(UNVERIFIED_SOURCE),
    };
  }
  const text = joinBlocks(
    CLINIC_ADVICE,
    formatTopic('Vaccines to consider', formatList(health.vaccines.map(escapeMarkdown))),
    formatTopic(
      'Yellow fever',
      formatList([
        formatField('Risk', YELLOW_FEVER_RISKS[health.yellowFeverRisk]),
        formatField('Certificate', CERTIFICATE_RULES[health.yellowFeverCertificate]),
      ]),
    ),
    formatTopic('Malaria', MALARIA_RISKS[health.malariaRisk]),
  );
  const source = 'Model-written from Canadian government health advice';
  return { text, provenance: createProvenance(source, [health.sourceDate]) };
}
