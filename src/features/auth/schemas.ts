import * as v from 'valibot';

const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter your work e-mail address'),
  // v.email() refuses real addresses, such as those with an apostrophe.
  v.regex(/^[^\s@]+@[^\s@]+$/, 'Enter an address like name@company.com'),
);

export const signInSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password')),
});

export const passwordResetSchema = v.object({ email: emailSchema });

export const ssoSchema = v.object({
  domain: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter your work e-mail address or its domain'),
    v.regex(/^\S+\.[^\s@]+$/, 'Enter a domain like company.com'),
  ),
});
