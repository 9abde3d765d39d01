import { z } from 'zod';
import { cnpj, id, name, phone, time, version, webUrl } from './fields.js';

export const company = z
  .object({
    name,
    cnpj,
    billingCycleDay: z.int().min(1).max(28),
    lineCount: z.int().nonnegative(),
    fixedServices: z
      .array(
        z.object({
          id,
          type: z.enum(['fixed_phone', 'fixed_internet']),
          label: name,
          address: name,
        }),
      )
      .max(1000),
  })
  .describe("The id is the company's. It comes first in its feed.");

export const person = z
  .object({
    name,
    phone: phone.nullable(),
    validAfter: time.nullable().describe('Sign-ins made before this time end.'),
  })
  .describe("The id is the person's subject.");

export const manager = z
  .object({ companyName: name, cnpj })
  .describe("A manager of the company. The id is the person's subject.");

export const employee = manager
  .extend({ lineId: id, msisdn: phone })
  .describe("The holder of a line. The id is the person's subject.");

export const signedInPerson = person
  .extend({
    subject: id,
    version: version.describe(
      "One counter covers a person's own record and all their memberships.",
    ),
    memberships: z
      .array(
        z
          .looseObject({ role: z.enum(['manager', 'employee']), companyId: id })
          .describe('With the fields of the record that the role names.')
          .catch(null),
      )
      .max(1000)
      .overwrite(memberships => memberships.filter(Boolean)),
  })
  .describe('The same whether they signed in by CNPJ or by phone.');

// One bad link must not hold back a new minimum version, nor the other way round.
const setting = schema => schema.nullable().catch(null);

export const appConfig = z
  .object({
    minSupportedVersion: setting(z.string().max(64)),
    androidStoreUrl: setting(webUrl),
    iosStoreUrl: setting(webUrl),
    supportPhone: setting(z.string().regex(/^[\d +*()-]{3,24}$/)),
    privacyUrl: setting(webUrl),
    passwordUrl: setting(webUrl),
  })
  .describe('The id is "app".');
