import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { RoofType, SiteType, type SiteResponse, type State } from '@/api/generated';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  normalizeNumericText,
  optionalPhoneSchema,
  pincodeSchema,
} from '@/lib/fieldSchemas';
import { i18n } from '@/lib/i18n';

const MAX_CAPACITY_KW = 10_000;
const DEFAULT_CLEANING_INTERVAL_DAYS = 90;

/** Returns NaN for text that is no number, such as "5,5". */
function parseCapacity(text: string): number {
  const digits = normalizeNumericText(text).replace(/kwp?$/i, '');
  const isNumber = /^([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d+)?$/.test(digits);
  return isNumber ? Number(digits.replaceAll(',', '')) : NaN;
}

const capacitySchema = z.string().refine(
  (text) => parseCapacity(text) > 0 && parseCapacity(text) <= MAX_CAPACITY_KW,
  () => ({ message: i18n.t('sites.editor.capacityInvalid') }),
);

export const cleaningIntervalSchema = createIntegerSchema(8, 365);

export const siteSchema = z.object({
  name: createRequiredTextSchema(120),
  type: z.nativeEnum(SiteType),
  capacityKw: capacitySchema,
  panelCount: createIntegerSchema(1, 50_000),
  roofType: z.nativeEnum(RoofType),
  address: createRequiredTextSchema(500),
  pincode: pincodeSchema,
  state: z.custom<State | null>(),
  lat: z.nullable(z.number()),
  lng: z.nullable(z.number()),
  cleaningIntervalDays: cleaningIntervalSchema,
  contactName: createOptionalTextSchema(120),
  contactPhone: optionalPhoneSchema,
  accessNotes: createOptionalTextSchema(500),
  billingName: createOptionalTextSchema(120),
  gstin: createOptionalTextSchema(30),
});

export type SiteInput = z.input<typeof siteSchema>;
export type SiteValues = z.output<typeof siteSchema>;
export type SiteForm = UseFormReturn<SiteInput, unknown, SiteValues>;

export function buildSiteInput(site: SiteResponse | undefined): SiteInput {
  return {
    name: site?.name ?? '',
    type: site?.type ?? 'residential',
    capacityKw: String(site?.capacityKw ?? ''),
    panelCount: String(site?.panelCount ?? ''),
    roofType: site?.roofType ?? 'unknown',
    address: site?.address ?? '',
    pincode: site?.pincode ?? '',
    state: site?.state ?? null,
    lat: site?.lat ?? null,
    lng: site?.lng ?? null,
    cleaningIntervalDays: String(site?.cleaningIntervalDays ?? DEFAULT_CLEANING_INTERVAL_DAYS),
    contactName: site?.contactName ?? '',
    contactPhone: site?.contactPhone ?? '',
    accessNotes: site?.accessNotes ?? '',
    billingName: site?.billingName ?? '',
    gstin: site?.gstin ?? '',
  };
}
