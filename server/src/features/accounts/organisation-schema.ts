import { parsePhoneNumberFromString } from 'libphonenumber-js';
import * as v from 'valibot';
import { createUrlSchema } from '../../config.js';
import { createRequiredTextSchema } from '../../imports/value-schemas.js';
import { ssoSettingsSchema } from '../sso/settings.js';

/** Travellers dial from abroad, so the country code is required and a "(0)" is dropped. */
const phoneNumberSchema = v.pipe(
  v.string(),
  v.trim(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const phoneNumber = parsePhoneNumberFromString(dataset.value, { extract: false });
    if (phoneNumber?.isPossible() && !phoneNumber.ext) return phoneNumber.formatInternational();
    addIssue({
      message: 'must be an international number with no extension, such as +44 20 7946 0000',
    });
    return NEVER;
  }),
);

// Unknown fields are refused: a misspelt optional field would otherwise clear the stored value.
const organisationSchema = v.strictObject({
  slug: v.pipe(
    createRequiredTextSchema(60),
    v.slug('must have only lower-case letters, digits, hyphens and underscores'),
  ),
  name: createRequiredTextSchema(200),
  subscriptionActive: v.boolean(),
  entitlements: v.strictObject({
    assistance: v.boolean(),
    tracking: v.boolean(),
    deviceLocate: v.boolean(),
  }),
  assistancePhone: v.nullish(phoneNumberSchema, null),
  locateUrl: v.nullish(createUrlSchema('https'), null),
  sso: v.nullish(ssoSettingsSchema, null),
});

export const organisationListSchema = v.array(organisationSchema, 'must be an array');

export type OrganisationRecord = v.InferOutput<typeof organisationSchema>;
