import { object, string } from 'yup';

import { createMessage } from './validation';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const emailMessage = createMessage('account.validation.email');

const email = string()
  .trim()
  .lowercase()
  .required(emailMessage)
  .max(MAX_EMAIL_LENGTH, createMessage('validation.maxLength', { max: MAX_EMAIL_LENGTH }))
  // yup's own rule refuses umlauts, and accepts a domain without a dot.
  .matches(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, { message: emailMessage });

// Lengths count code points, as the server does. Spaces are part of a password.
const password = string()
  .defined()
  .test({
    message: createMessage('validation.maxLength', { max: MAX_PASSWORD_LENGTH }),
    test: (text) => [...text].length <= MAX_PASSWORD_LENGTH,
  });

const newPassword = password.test({
  message: createMessage('account.validation.passwordMinLength', { min: MIN_PASSWORD_LENGTH }),
  test: (text) => [...text].length >= MIN_PASSWORD_LENGTH,
});

/** Drops the spaces and words that come along when a code is pasted. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

const code = string().defined().length(CODE_LENGTH, createMessage('account.validation.code'));

export const signInSchema = object({
  email,
  password: password.required(createMessage('account.validation.passwordRequired')),
});
export const signUpSchema = object({ email, password: newPassword });
export const codeSchema = object({ code });
export const emailSchema = object({ email });
export const passwordResetSchema = object({ code, password: newPassword });
