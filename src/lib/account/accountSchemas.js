import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 6;

export const accountSchema = z.object({
  uid: z.string().min(1),
  email: z.string().nullable(),
  phoneNumber: z.string().nullable(),
  isEmailVerified: z.boolean(),
  hasPassword: z.boolean(),
  hasGoogle: z.boolean(),
});

export const getAccountName = ({ email, phoneNumber }) => email ?? phoneNumber ?? 'Your account';

export const needsVerification = ({ email, isEmailVerified }) => email !== null && !isEmailVerified;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an address like you@example.com.'));

// The output is E.164: a plus sign and at most 15 digits.
const phoneNumberSchema = z
  .string()
  .transform((text) => text.replace(/[\s().-]/g, ''))
  .pipe(
    z
      .string()
      .regex(/^\+[1-9]\d{6,14}$/, 'Start with + and your country code, like +1 555 555 0123.'),
  );

export const signInFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const newAccountFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export const resetFormSchema = z.object({ email: emailSchema });

/** By the channel that carries a sign-in code. */
export const DESTINATION_FORM_SCHEMAS = {
  email: z.object({ destination: emailSchema }),
  phone: z.object({ destination: phoneNumberSchema }),
};

/** Returns the digits of typed or pasted `text`, up to CODE_LENGTH. */
export const extractCodeDigits = (text) => text.replace(/\D/g, '').slice(0, CODE_LENGTH);
