import { useSelector } from '@tanstack/react-form';
import type { City, Country } from '../../../api/generated/types.gen';
import { ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { describeLevel } from '../../../format/levels';
import { CITY_SECTIONS, COUNTRY_SECTIONS } from '../../destinations/sections';
import { isCity, type ContentValues } from '../contentValues';
import { listInvalidLabels, type FieldDescription } from '../fieldDescriptions';
import { useContentEditor } from '../useContentEditor';
import { FormContent } from './FormContent';
import { RiskLevelFields } from './RiskLevelFields';
import { SectionEditor } from './SectionEditor';
import { SubmitStatus } from './SubmitStatus';

const RISK_LEVEL_FIELD: FieldDescription<ContentValues> = {
  key: 'riskLevel',
  label: 'Risk level',
  formatValue: ({ riskLevel }) => (riskLevel ? describeLevel(riskLevel) : 'Not set by an analyst'),
};

export function ContentForm({ initialDestination }: { initialDestination: Country | City }) {
  const { form, destination, conflict, error, hasChanges } = useContentEditor(initialDestination);
  const sections = isCity(destination) ? CITY_SECTIONS : COUNTRY_SECTIONS;
  const fields = [
    RISK_LEVEL_FIELD,
    ...sections.map(({ key, title }) => ({
      key,
      label: title,
      formatValue: (values: ContentValues) => values[key] ?? '',
    })),
  ];
  const invalidLabels = listInvalidLabels(
    fields,
    useSelector(form.store, (state) => state.errorMap.onDynamic),
  );

  const footer = (
    <form.AppForm>
      <SubmitStatus error={error} invalidLabels={invalidLabels} />
      <form.SubmitButton label="Publish changes" icon="send" isDisabled={!hasChanges} />
    </form.AppForm>
  );

  return (
    <Screen header={<Header leading="close" title={`Edit ${destination.name}`} />} footer={footer}>
      <FormContent form={form} conflict={conflict} fields={fields}>
        <RiskLevelFields form={form} destination={destination} />
        <SectionLabel>Sections</SectionLabel>
        <ListCard>
          {sections.map((section) => (
            <SectionEditor
              key={section.key}
              form={form}
              destination={destination}
              section={section}
            />
          ))}
        </ListCard>
      </FormContent>
    </Screen>
  );
}
