import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { revalidateLogic } from '@tanstack/react-form';
import { useState } from 'react';
import { describeError } from '../../../api/errors';
import { ErrorBanner } from '../../../components/Banner';
import { submitForm, useAppForm } from '../../../components/form/useAppForm';
import type { AuthStackParamList } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { AuthFormIntro, AuthFormLayout } from '../components/AuthFormLayout';
import { EMAIL_INPUT_PROPS } from '../emailInputProps';
import { ssoSchema } from '../schemas';
import { signInWithSso } from '../signIn';

const MESSAGE_BY_CODE = {
  sso_domain_unknown:
    "Single sign-on isn't set up for this domain. Check the spelling, or go back and use your password.",
  sso_cancelled: "Sign-in was cancelled. Continue when you're ready.",
  sso_denied: "Your organisation didn't allow this sign-in. Try again, or ask your administrator.",
  sso_failed: "We couldn't verify this sign-in. Try again.",
  sso_user_unknown: "You don't have a Farwatch account yet. Ask your administrator to add you.",
  sso_provider_unavailable: "Your organisation's sign-in page isn't answering. Try again shortly.",
  sso_redirect_refused:
    "Single sign-on isn't set up for this version of the app. Contact your administrator.",
};

export function SingleSignOnScreen({
  route,
}: NativeStackScreenProps<AuthStackParamList, 'SingleSignOn'>) {
  const dispatch = useAppDispatch();
  const [errorMessage, setErrorMessage] = useState<string>();

  const form = useAppForm({
    defaultValues: { domain: route.params.email },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ssoSchema },
    onSubmit: async ({ value }) => {
      setErrorMessage(undefined);
      await dispatch(signInWithSso(value.domain.trim())).catch((error: unknown) =>
        setErrorMessage(describeError(error, MESSAGE_BY_CODE)),
      );
    },
  });

  return (
    <AuthFormLayout title="Single sign-on">
      <AuthFormIntro icon="domain" text="We'll take you to your organisation's sign-in page." />
      <form.AppField name="domain">
        {(field) => (
          <field.TextField
            {...EMAIL_INPUT_PROPS}
            label="Work e-mail or domain"
            placeholder="company.com"
            autoFocus
            enterKeyHint="go"
            onSubmitEditing={() => submitForm(form)}
          />
        )}
      </form.AppField>
      {errorMessage !== undefined && <ErrorBanner message={errorMessage} />}
      <form.AppForm>
        <form.SubmitButton label="Continue" />
      </form.AppForm>
    </AuthFormLayout>
  );
}
