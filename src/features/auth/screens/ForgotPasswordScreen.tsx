import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { revalidateLogic } from '@tanstack/react-form';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeError } from '../../../api/errors';
import { ErrorBanner } from '../../../components/Banner';
import { submitForm, useAppForm } from '../../../components/form/useAppForm';
import { EmptyState } from '../../../components/states/EmptyState';
import type { AuthStackParamList } from '../../../navigation/routes';
import { AuthFormIntro, AuthFormLayout } from '../components/AuthFormLayout';
import { EMAIL_INPUT_PROPS } from '../emailInputProps';
import { useRequestPasswordResetMutation } from '../endpoints';
import { passwordResetSchema } from '../schemas';

const CONFIRMATION_TITLE = 'Check your e-mail';

export function ForgotPasswordScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthStackParamList, 'ForgotPassword'>) {
  const [requestPasswordReset, { error }] = useRequestPasswordResetMutation();
  const [submittedEmail, setSubmittedEmail] = useState<string>();

  const form = useAppForm({
    defaultValues: { email: route.params.email },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: passwordResetSchema },
    onSubmit: async ({ value }) => {
      const email = value.email.trim();
      const result = await requestPasswordReset({ email });
      if (result.error) return;
      setSubmittedEmail(email);
      AccessibilityInfo.announceForAccessibility(CONFIRMATION_TITLE);
    },
  });

  if (submittedEmail) {
    return (
      <AuthFormLayout title="Forgot password">
        <EmptyState
          icon="email-check-outline"
          title={CONFIRMATION_TITLE}
          message={`If ${submittedEmail} has a Farwatch account, a reset link is on its way. It may land in your spam folder.`}
          action={{ label: 'Back to sign-in', onPress: navigation.goBack }}
        />
      </AuthFormLayout>
    );
  }
  return (
    <AuthFormLayout title="Forgot password">
      <AuthFormIntro icon="lock-reset" text="We'll e-mail you a link to choose a new password." />
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            {...EMAIL_INPUT_PROPS}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      {error && <ErrorBanner message={describeError(error)} />}
      <form.AppForm>
        <form.SubmitButton label="Send reset link" />
      </form.AppForm>
    </AuthFormLayout>
  );
}
