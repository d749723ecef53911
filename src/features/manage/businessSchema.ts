import * as z from 'zod/mini';

import { State } from '@/api/generated';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/lib/fieldSchemas';
import { i18n } from '@/lib/i18n';

const emailSchema = z
  .string()
  .check(
    z.trim(),
    z.regex(z.regexes.email, { error: () => i18n.t('manage.business.emailInvalid') }),
  );

// The server checks the GSTIN's check character and the numbering plan of the phone.
export const businessSchema = z.object({
  legalName: createRequiredTextSchema(120),
  address: createRequiredTextSchema(500),
  state: z.enum(State, { error: () => i18n.t('common.validation.required') }),
  gstin: createRequiredTextSchema(30),
  signatory: createRequiredTextSchema(120),
  phone: createRequiredTextSchema(40),
  email: emailSchema,
  accountsEmail: emailSchema,
  upiId: createOptionalTextSchema(165).check(
    z.regex(/^([\w.-]{2,}@[a-z]{2,})?$/i, { error: () => i18n.t('manage.business.upiInvalid') }),
  ),
});

export type BusinessValues = z.infer<typeof businessSchema>;
