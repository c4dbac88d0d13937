import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;
const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .regex(z.regexes.unicodeEmail, INVALID_EMAIL_MESSAGE)
  // The server also refuses a domain without a dot.
  .regex(/@.+\..+/, INVALID_EMAIL_MESSAGE);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const passwordSchema = z.string().min(1, 'Enter your password.');

/** A password field that is hidden, and sent as null, unless isRequired. */
export function buildCurrentPasswordSchema(isRequired: boolean) {
  return (isRequired ? passwordSchema : z.string()).transform(
    password => password || null,
  );
}

export const codeSchema = z
  .string()
  .length(CODE_LENGTH, 'Enter all six digits from the e-mail.');
