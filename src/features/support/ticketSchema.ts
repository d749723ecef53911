import { z } from 'zod/v3';

import { createRequiredTextSchema } from '@/lib/fieldSchemas';

const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 4000;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export const ticketSchema = z.object({
  subject: createRequiredTextSchema(MAX_SUBJECT_LENGTH),
  message: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
  bookingId: z.nullable(z.string()),
});

export type TicketValues = z.infer<typeof ticketSchema>;

/** Returns `text` on one line of at most `MAX_SUBJECT_LENGTH`, without splitting an emoji. */
export function formatSubject(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= MAX_SUBJECT_LENGTH) return line;
  return `${line.slice(0, MAX_SUBJECT_LENGTH - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}
