import { z } from 'zod';

const CODE_LENGTH = 8;
// The server's alphabet omits 0, O, 1 and I.
const CODE_PATTERN = /^[A-HJ-NP-Z2-9]{8}$/;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]/g;
const INVITE_URL_PATTERN = /^(?:https?:\/\/[^\s/]+|strumcue:\/{1,2})\/join\/([^\s/?#]*)/i;
const EMBEDDED_PATH_PATTERN = /\/join\/([a-z0-9-]*)/i;

/** formatInviteCode("K7M2QX9P") returns "K7M2 QX9P". */
export const formatInviteCode = (code) =>
  `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`.trim();

/** Returns `text` in capitals without separators. If it contains an invite URL, only that URL's code. */
function normalizeInviteCode(text) {
  const code = EMBEDDED_PATH_PATTERN.exec(text)?.[1] ?? text;
  return code.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Returns the normalized, possibly malformed, code of an invite `url`, or null for any other URL. */
export const getInviteUrlCode = (url) =>
  INVITE_URL_PATTERN.test(url) ? normalizeInviteCode(url) : null;

/** Parses typed or pasted text into a code. */
export const inviteCodeSchema = z
  .string()
  .transform(normalizeInviteCode)
  .pipe(
    z
      .string()
      .min(1, 'Enter the code from your teacher')
      .length(CODE_LENGTH, `A code has ${CODE_LENGTH} letters and numbers`)
      .regex(
        CODE_PATTERN,
        'Check the code. It has only letters and numbers, and never 0, O, 1 or I',
      ),
  );
