import * as z from 'zod/mini';

import { createRequiredTextSchema } from '@/lib/fieldSchemas';

export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 4000;

export const ticketSchema = z.object({
  subject: createRequiredTextSchema(MAX_SUBJECT_LENGTH),
  message: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
  bookingId: z.nullable(z.string()),
});

export type TicketValues = z.infer<typeof ticketSchema>;
