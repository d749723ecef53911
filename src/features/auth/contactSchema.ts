import { z } from 'zod/v3';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  phoneSchema,
} from '@/lib/fieldSchemas';

export const contactSchema = z.object({
  name: createRequiredTextSchema(120),
  phone: phoneSchema,
  orgName: createOptionalTextSchema(120),
});

export type ContactValues = z.infer<typeof contactSchema>;
