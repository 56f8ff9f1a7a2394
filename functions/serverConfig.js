import { z } from 'zod';

const textSchema = z.string().min(1);
const storeUrlSchema = z.url({ protocol: /^https$/ }).optional();

const linksSchema = z.strictObject({
  ios: z
    .strictObject({ appId: z.string().regex(/^[A-Z0-9]{10}\..+/), storeUrl: storeUrlSchema })
    .optional(),
  android: z
    .strictObject({
      packageName: textSchema,
      certificateFingerprints: z.array(z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/)).min(1),
      storeUrl: storeUrlSchema,
    })
    .optional(),
});

/** The content of the SERVER_CONFIG secret. An absent optional section turns its feature off. */
export const serverConfigSchema = z.strictObject({
  hashKey: z.string().min(32),
  smtp: z.strictObject({
    host: textSchema,
    port: z.int(),
    from: textSchema,
    auth: z.strictObject({ user: textSchema, pass: textSchema }).optional(),
    requireTls: z.boolean().default(true),
  }),
  sms: z
    .strictObject({
      addressTemplate: z.string().regex(/\{digits\}.*@/),
      countryCodes: z.array(z.string().regex(/^\+[1-9]\d*$/)).min(1),
    })
    .optional(),
  passkeys: z.strictObject({ domain: textSchema, origins: z.array(textSchema).min(1) }).optional(),
  links: linksSchema.optional(),
  appStore: z
    .strictObject({
      bundleId: textSchema,
      appAppleId: z.int(),
      issuerId: textSchema,
      keyId: textSchema,
      privateKey: textSchema,
      rootCertificates: z.array(z.base64()).min(1),
    })
    .optional(),
  googlePlay: z.strictObject({ packageName: textSchema }).optional(),
});
