import { z } from 'zod';
import { createRefusal } from '../shared/refusals.js';
import { CODE_LIFETIME_MINUTES } from './signInCodes.js';

const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));
const phoneNumberSchema = z.string().trim().pipe(z.e164());

function parseDestination(schema, text, description) {
  const result = schema.safeParse(text);
  if (!result.success)
    throw createRefusal('invalid-destination', `destination is not ${description}`);
  return result.data;
}

function resolveEmailRecipient(text) {
  const destination = parseDestination(emailSchema, text, 'an e-mail address');
  return { destination, address: destination };
}

// The gateway comes from the configuration alone: whoever chooses its domain receives the code.
function resolvePhoneRecipient(text, { sms }) {
  if (!sms) throw createRefusal('phone-unavailable', 'SERVER_CONFIG has no sms section');
  const destination = parseDestination(phoneNumberSchema, text, 'an E.164 number');
  if (!sms.countryCodes.some((countryCode) => destination.startsWith(countryCode))) {
    throw createRefusal(
      'country-unsupported',
      `destination must start with one of ${sms.countryCodes.join(', ')}`,
    );
  }
  return { destination, address: sms.addressTemplate.replace('{digits}', destination.slice(1)) };
}

/** `resolveRecipient(text, config)` returns the normalized `destination` and its SMTP `address`. */
export const CHANNELS = {
  email: {
    resolveRecipient: resolveEmailRecipient,
    totalLimitName: 'emailCodesInTotal',
    formatMessage: (code) => ({
      subject: 'Your Strumcue sign-in code',
      text: [
        `${code} is your Strumcue sign-in code.`,
        `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
        "If you didn't ask for a code, you can ignore this message.",
      ].join('\n\n'),
    }),
  },
  phone: {
    resolveRecipient: resolvePhoneRecipient,
    totalLimitName: 'phoneCodesInTotal',
    formatMessage: (code) => ({
      subject: 'Strumcue',
      text: `${code} is your Strumcue sign-in code. It expires in ${CODE_LIFETIME_MINUTES} minutes.`,
    }),
  },
};
