import {
  createFormHook,
  createFormHookContexts,
  type AnyFieldApi,
  type AnyFormApi,
  type StandardSchemaV1Issue,
} from '@tanstack/react-form';
import { Keyboard } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import { LevelPicker } from './LevelPicker';

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

/** The message of the field's first valibot issue. */
export function getFieldError(field: AnyFieldApi): string | undefined {
  const [issue] = field.state.meta.errors as (StandardSchemaV1Issue | undefined)[];
  return issue?.message;
}

/** Sets every field at once, and clears their errors. */
export function replaceFormValues(form: AnyFormApi, values: object): void {
  form.reset(values, { keepDefaultValues: true });
}

/** TanStack Form's own `handleSubmit` starts a second submission while one runs. */
export async function submitForm(form: AnyFormApi): Promise<void> {
  if (form.state.isSubmitting) return;
  Keyboard.dismiss();
  await form.handleSubmit();
}

function TextField({ hint, ...props }: InputProps & { hint?: string }) {
  const field = useFieldContext<string>();
  const error = getFieldError(field);
  const counter = props.maxLength !== undefined && (
    <Text variant="metadata">{`${field.state.value.length}/${props.maxLength}`}</Text>
  );
  return (
    <Field label={props.label} accessory={counter} hint={hint} error={error}>
      <Input
        value={field.state.value}
        onChangeText={field.handleChange}
        onBlur={field.handleBlur}
        hasError={error !== undefined}
        {...props}
      />
    </Field>
  );
}

function LevelField({ label }: { label: string }) {
  const field = useFieldContext<number | null>();
  return (
    <Field label={label} error={getFieldError(field)}>
      <LevelPicker label={label} value={field.state.value} onChange={field.handleChange} />
    </Field>
  );
}

function SubmitButton(props: Omit<ButtonProps, 'onPress'>) {
  const form = useFormContext();
  return (
    <form.Subscribe selector={(state) => state.isSubmitting}>
      {(isSubmitting) => (
        <Button isBusy={isSubmitting} onPress={() => submitForm(form)} {...props} />
      )}
    </form.Subscribe>
  );
}

/**
 * TanStack Form with the app's fields. Pass `validationLogic: revalidateLogic()` and a valibot
 * schema as `validators.onDynamic`, so that errors appear on submit and clear as the user types.
 */
export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField, LevelField },
  formComponents: { SubmitButton },
});
