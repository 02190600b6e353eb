import { useNavigation } from '@react-navigation/native';
import { revalidateLogic } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { describeError } from '../../../api/errors';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { submitForm, useAppForm } from '../../../components/form/useAppForm';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSessionEndReason } from '../../../store/session';
import { SignInLayout } from '../components/SignInLayout';
import { EMAIL_INPUT_PROPS } from '../emailInputProps';
import { signInSchema } from '../schemas';
import { signInWithPassword } from '../signIn';

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sessionEndReason = useAppSelector(selectSessionEndReason);
  const [errorMessage, setErrorMessage] = useState(
    sessionEndReason && describeError(sessionEndReason),
  );
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordInput = useRef<TextInput>(null);

  const form = useAppForm({
    defaultValues: { email: '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: signInSchema },
    onSubmit: async ({ value: { email, password } }) => {
      setErrorMessage(undefined);
      await dispatch(signInWithPassword(email.trim(), password)).catch((error: unknown) =>
        setErrorMessage(describeError(error)),
      );
    },
  });

  function openWithEmail(routeName: 'ForgotPassword' | 'SingleSignOn') {
    navigation.navigate(routeName, { email: form.getFieldValue('email') });
  }

  return (
    <SignInLayout>
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            {...EMAIL_INPUT_PROPS}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            ref={passwordInput}
            label="Password"
            placeholder="Your password"
            secureTextEntry={!isPasswordVisible}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => submitForm(form)}
            trailing={
              <IconButton
                icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                label={isPasswordVisible ? 'Hide password' : 'Show password'}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
        )}
      </form.AppField>
      <Button
        label="Forgot password"
        variant="link"
        onPress={() => openWithEmail('ForgotPassword')}
        style={styles.forgotPassword}
      />
      {errorMessage !== undefined && <ErrorBanner message={errorMessage} />}
      <form.AppForm>
        <form.SubmitButton label="Sign in" />
      </form.AppForm>
      <Button
        label="Single sign-on"
        icon="domain"
        variant="tonal"
        onPress={() => openWithEmail('SingleSignOn')}
      />
      <Text variant="metadata" align="center">
        Your organisation provides your account.
      </Text>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ forgotPassword: { alignSelf: 'flex-end', marginVertical: -6 } });
