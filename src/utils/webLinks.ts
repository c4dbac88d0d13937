import { z } from 'zod';

const HTTPS_PREFIX = 'https://';
const SCHEME_PATTERN = /^[a-z]+:\/\//i;
const HTTPS_URL_PATTERN =
  /^https:\/\/[^\s/?#@:.]+(\.[^\s/?#@:.]+)+(:\d{1,4})?([/?#]\S*)?$/i;

export const MAX_TYPED_URL_LENGTH = 500 - HTTPS_PREFIX.length;

function addMissingScheme(text: string): string {
  return SCHEME_PATTERN.test(text) ? text : HTTPS_PREFIX + text;
}

/** Parses a typed address, with or without its scheme, to an https URL. Empty text is null. */
export const optionalHttpsUrlSchema = z
  .string()
  .trim()
  .transform(text => (text ? addMissingScheme(text) : null))
  .pipe(
    z
      .string()
      .regex(/^https:/i, 'Use a secure link that starts with https://.')
      .regex(HTTPS_URL_PATTERN, 'Enter a web address, like example.com.')
      .nullable(),
  );

/** Returns "example.com" for "https://www.example.com/entry". */
export function formatHostName(url: string): string {
  return url.replace(/^https:\/\/(www\.)?/, '').split('/')[0];
}
