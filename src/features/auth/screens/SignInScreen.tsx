import { revalidateLogic } from '@tanstack/react-form';
import * as v from 'valibot';
import { describeError } from '../../../api/errors';
import { ErrorBanner } from '../../../components/Banner';
import { useAppForm } from '../../../components/form/useAppForm';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSessionEndReason } from '../../../store/session';
import { useLoginMutation } from '../endpoints';
import { startSession } from '../session';

const credentialsSchema = v.object({
  email: v.pipe(v.string(), v.trim(), v.nonEmpty('Enter your work e-mail address')),
  password: v.pipe(v.string(), v.nonEmpty('Enter your password')),
});

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const sessionEndReason = useAppSelector(selectSessionEndReason);
  const [login, loginState] = useLoginMutation();
  const error = loginState.isUninitialized ? sessionEndReason : loginState.error;

  const form = useAppForm({
    defaultValues: { email: '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: credentialsSchema },
    onSubmit: async ({ value }) => {
      const { data: session } = await login(value);
      if (session) await dispatch(startSession(session.token));
    },
  });

  return (
    <Screen>
      <ScrollContent>
        <Text role="heading" variant="pageTitle">
          Welcome back
        </Text>
        {error && <ErrorBanner message={describeError(error)} />}
        <form.AppField name="email">
          {(field) => <field.TextField label="E-mail address" />}
        </form.AppField>
        <form.AppField name="password">
          {(field) => <field.TextField label="Password" secureTextEntry />}
        </form.AppField>
        <form.AppForm>
          <form.SubmitButton label="Sign in" />
        </form.AppForm>
      </ScrollContent>
    </Screen>
  );
}
