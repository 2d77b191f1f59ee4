import { emailSchema, extractCode, signInSchema, signUpSchema } from './account';
import { findFieldMessages } from './validation';

const email = 'alex@example.com';

it.each([
  [' Alex@Example.com ', 'alex@example.com'],
  ['alex+rundum@mail.example.com', 'alex+rundum@mail.example.com'],
  ['jörg@müller.example', 'jörg@müller.example'],
])('reads the email address "%s" as %s', (text, expected) => {
  expect(emailSchema.validateSync({ email: text })).toEqual({ email: expected });
});

it.each(['', 'alex', 'alex@example', 'alex@example,com', 'al ex@example.com', 'alex@example..com'])(
  'refuses the email address "%s"',
  (text) => {
    expect(findFieldMessages(emailSchema, { email: text })?.email?.key).toBe(
      'account.validation.email',
    );
  },
);

it.each([
  [7, 'account.validation.passwordMinLength'],
  [8, undefined],
  [128, undefined],
  [129, 'validation.maxLength'],
])('answers a new password of %d code points with %s', (length, expected) => {
  const actual = findFieldMessages(signUpSchema, { email, password: '🔑'.repeat(length) });

  expect(actual?.password?.key).toBe(expected);
});

it('keeps the spaces around a password', () => {
  expect(signInSchema.validateSync({ email, password: ' secret ' }).password).toBe(' secret ');
});

it.each([
  '004817',
  '004 817',
  '004-817\n',
  'Your Rundum code is 004817. It is valid for 15 minutes.',
])('extracts the code from %j', (text) => {
  expect(extractCode(text)).toBe('004817');
});
