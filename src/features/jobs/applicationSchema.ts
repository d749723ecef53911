import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import type { ProviderProfileResponse } from '@/api/generated';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  isPincode,
  normalizeNumericText,
} from '@/lib/fieldSchemas';
import { i18n } from '@/lib/i18n';

const MAX_PINCODE_COUNT = 500;

/** Returns the distinct entries of a typed or pasted list, valid or not. "560 001" is one entry. */
export function splitPincodes(text: string): string[] {
  const words = text.split(/[\s,;]+/).map(normalizeNumericText);
  const entries = words.join(' ').replace(/\b(\d{3}) (\d{3})\b/g, '$1$2');
  return [...new Set(entries.split(' ').filter(Boolean))];
}

function findPincodesError(text: string): string | undefined {
  const pincodes = splitPincodes(text);
  const invalidEntry = pincodes.find((entry) => !isPincode(entry));
  if (invalidEntry) return i18n.t('jobs.application.pincodeInvalid', { entry: invalidEntry });
  if (pincodes.length === 0) return i18n.t('jobs.application.pincodesRequired');
  if (pincodes.length > MAX_PINCODE_COUNT) {
    return i18n.t('jobs.application.tooManyPincodes', { max: MAX_PINCODE_COUNT });
  }
  return undefined;
}

const pincodesSchema = z
  .string()
  .refine(
    (text) => !findPincodesError(text),
    (text) => ({ message: findPincodesError(text) }),
  )
  .transform(splitPincodes);

export const applicationSchema = z.object({
  businessName: createRequiredTextSchema(120),
  experienceYears: createIntegerSchema(0, 60),
  pincodes: pincodesSchema,
  idDocumentId: z.string().refine(
    (id) => id !== '',
    () => ({ message: i18n.t('jobs.application.documentRequired') }),
  ),
});

export type ApplicationInput = z.input<typeof applicationSchema>;
export type ApplicationValues = z.output<typeof applicationSchema>;
export type ApplicationFormApi = UseFormReturn<ApplicationInput, unknown, ApplicationValues>;

/** A change that awaits review stays in the form, because saving without it withdraws it. */
export function toApplicationInput(profile: ProviderProfileResponse | null): ApplicationInput {
  if (!profile) return { businessName: '', experienceYears: '', pincodes: '', idDocumentId: '' };
  return {
    businessName: profile.pendingBusinessName ?? profile.businessName,
    experienceYears: String(profile.experienceYears),
    pincodes: profile.pincodes.join(', '),
    idDocumentId: profile.pendingIdDocumentId ?? profile.idDocumentId,
  };
}
