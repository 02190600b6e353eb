import type { InputProps } from '../../components/form/Input';

export const EMAIL_INPUT_PROPS = {
  label: 'E-mail address',
  placeholder: 'name@company.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;
