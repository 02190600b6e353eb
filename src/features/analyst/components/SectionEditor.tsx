import { useField, useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Provenance, SectionEdits, SectionKey } from '../../../api/generated/types.gen';
import { Accordion } from '../../../components/Accordion';
import { Field } from '../../../components/form/Field';
import { Input } from '../../../components/form/Input';
import { getFieldError } from '../../../components/form/useAppForm';
import { IconTile, type IconName } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ToggleRow } from '../../../components/ToggleRow';
import type { Tone } from '../../../theme';
import { ProvenanceLine } from '../../destinations/components/ProvenanceLine';
import { SectionMarkdown } from '../../destinations/components/SectionMarkdown';
import type { ContentFormApi } from '../useContentEditor';

type Mode = 'preview' | 'edit';

const MODE_OPTIONS: { value: Mode; label: string }[] = [
  { value: 'preview', label: 'Preview' },
  { value: 'edit', label: 'Edit' },
];

interface SectionState {
  error: string | undefined;
  isEdited: boolean;
  isConfirmed: boolean;
  isRestored: boolean;
  isReviewed: boolean | undefined;
}

function describeSectionState(state: SectionState): { summary: string; tone: Tone } {
  if (state.error) return { summary: state.error, tone: 'danger' };
  if (state.isEdited) return { summary: 'Edited, not published yet', tone: 'primary' };
  if (state.isRestored) return { summary: 'Restored, not published yet', tone: 'primary' };
  if (state.isConfirmed) return { summary: 'Confirmed, not published yet', tone: 'primary' };
  return state.isReviewed
    ? { summary: 'Reviewed', tone: 'success' }
    : { summary: 'Needs review', tone: 'neutral' };
}

/** Whether the form's list `listName` contains `key`, and a setter for that. */
function useSectionFlag(
  form: ContentFormApi,
  listName: 'confirmedSections' | 'restoredSections',
  key: SectionKey,
) {
  const isListed = useSelector(form.store, ({ values }) => values[listName].includes(key));
  const setIsListed = (value: boolean) =>
    form.setFieldValue(listName, (keys) =>
      value ? [...keys, key] : keys.filter((otherKey) => otherKey !== key),
    );
  return [isListed, setIsListed] as const;
}

interface SectionEditorProps {
  form: ContentFormApi;
  destination: {
    sections: SectionEdits;
    sectionProvenance: Partial<Record<SectionKey, Provenance>>;
  };
  section: { key: SectionKey; title: string; icon: IconName };
}

export function SectionEditor({
  form,
  destination,
  section: { key, title, icon },
}: SectionEditorProps) {
  const field = useField({ form, name: key });
  const [isConfirmed, setIsConfirmed] = useSectionFlag(form, 'confirmedSections', key);
  const [isRestored, setIsRestored] = useSectionFlag(form, 'restoredSections', key);
  const [mode, setMode] = useState<Mode>('preview');

  const markdown = field.state.value ?? '';
  const error = getFieldError(field);
  const provenance = destination.sectionProvenance[key];
  const isEdited = markdown !== destination.sections[key];
  const { summary, tone } = describeSectionState({
    error,
    isEdited,
    isConfirmed,
    isRestored,
    isReviewed: provenance?.isReviewed,
  });

  return (
    <Accordion title={title} summary={summary} leading={<IconTile name={icon} tone={tone} />}>
      <SegmentedControl variant="outlined" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === 'edit' ? (
        <Field
          label="Markdown"
          error={error}
          hint="Once you edit a section, advisory imports no longer change it."
        >
          <Input
            label={title}
            multiline
            value={markdown}
            hasError={error !== undefined}
            onChangeText={field.handleChange}
            style={styles.input}
          />
        </Field>
      ) : (
        <SectionMarkdown markdown={markdown} />
      )}
      {!isEdited && provenance && (
        <Column>
          <ProvenanceLine provenance={provenance} />
          <ToggleRow
            title="Confirm as reviewed"
            subtitle="Travellers see that an analyst checked it today."
            value={isConfirmed}
            onChange={setIsConfirmed}
          />
          {provenance.origin === 'analyst' && (
            <ToggleRow
              title="Restore the original"
              subtitle="Replaces this text with the baseline and imported advice."
              value={isRestored}
              onChange={setIsRestored}
            />
          )}
        </Column>
      )}
    </Accordion>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 260 } });
