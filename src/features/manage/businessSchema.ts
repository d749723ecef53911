import { z } from 'zod/v3';

import { State } from '@/api/generated';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  getRequiredError,
} from '@/lib/fieldSchemas';
import { i18n } from '@/lib/i18n';

const emailSchema = z
  .string()
  .trim()
  .refine(
    (text) => z.string().email().safeParse(text).success,
    () => ({ message: i18n.t('manage.business.emailInvalid') }),
  );

// The server checks the GSTIN's check character and the numbering plan of the phone.
export const businessSchema = z.object({
  legalName: createRequiredTextSchema(120),
  address: createRequiredTextSchema(500),
  state: z.nativeEnum(State, { errorMap: getRequiredError }),
  gstin: createRequiredTextSchema(30),
  signatory: createRequiredTextSchema(120),
  phone: createRequiredTextSchema(40),
  email: emailSchema,
  accountsEmail: emailSchema,
  upiId: createOptionalTextSchema(165).refine(
    (text) => /^([\w.-]{2,}@[a-z]{2,})?$/i.test(text),
    () => ({ message: i18n.t('manage.business.upiInvalid') }),
  ),
});

export type BusinessValues = z.infer<typeof businessSchema>;
