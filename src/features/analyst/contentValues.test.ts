import { buildCountry } from '../../../dev/fake-api/destinationBuilders';
import {
  buildContentPatch,
  getContentValues,
  mergeContentChanges,
  type ContentValues,
} from './contentValues';

it('leaves the untouched level and sections out of a patch', () => {
  const country = buildCountry({ revision: 7 });

  const patch = buildContentPatch(country, {
    ...getContentValues(country),
    etiquette: 'Shake hands.',
  });

  expect(patch).toEqual({ revision: 7, sections: { etiquette: 'Shake hands.' } });
});

it('drops the confirmation of a section that changed remotely', () => {
  const base = getContentValues(buildCountry());
  const local: ContentValues = { ...base, confirmedSections: ['security', 'etiquette'] };

  const values = mergeContentChanges({ base, local, remote: { ...base, security: 'New text.' } });

  expect(values.confirmedSections).toEqual(['etiquette']);
});
