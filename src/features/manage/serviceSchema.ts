import { z } from 'zod/v3';

import { ServiceKind, type EditableService, type ServiceTemplate } from '@/api/generated';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  getRequiredError,
  normalizeNumericText,
} from '@/lib/fieldSchemas';
import { i18n } from '@/lib/i18n';

const MAX_PRICE = 1_000_000;
const MAX_LINE_COUNT = 40;
const MAX_LINE_LENGTH = 120;

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

const linesSchema = z
  .string()
  .refine(
    (text) => splitLines(text).length <= MAX_LINE_COUNT,
    () => ({ message: i18n.t('manage.service.tooManyLines', { limit: MAX_LINE_COUNT }) }),
  )
  .refine(
    (text) => splitLines(text).every((line) => line.length <= MAX_LINE_LENGTH),
    () => ({ message: i18n.t('manage.service.lineTooLong', { limit: MAX_LINE_LENGTH }) }),
  );

const requiredLinesSchema = linesSchema
  .refine((text) => text.trim() !== '', getRequiredError)
  .transform(splitLines);

const optionalLinesSchema = linesSchema.transform((text) =>
  text.trim() ? splitLines(text) : null,
);

export const pricesSchema = z.object({
  basePrice: createIntegerSchema(0, MAX_PRICE),
  perKwPrice: createIntegerSchema(0, MAX_PRICE),
});

export const serviceSchema = pricesSchema.extend({
  name: createRequiredTextSchema(120),
  nameHi: createOptionalTextSchema(120),
  kind: z.nativeEnum(ServiceKind),
  sac: z
    .string()
    .transform(normalizeNumericText)
    .refine(
      (text) => /^99\d{4}$/.test(text),
      () => ({ message: i18n.t('manage.service.sacInvalid') }),
    ),
  inclusions: requiredLinesSchema,
  inclusionsHi: optionalLinesSchema,
  scope: createRequiredTextSchema(500),
  scopeHi: createOptionalTextSchema(500),
  checklist: requiredLinesSchema,
  checklistHi: optionalLinesSchema,
  active: z.boolean(),
});

export type ServiceInput = z.input<typeof serviceSchema>;
export type ServiceOutput = z.output<typeof serviceSchema>;

/** A stored service, or a template, which has no id and no prices. */
export type ServiceSource = ServiceTemplate & Partial<EditableService>;

export function toServiceInput(source: ServiceSource): ServiceInput {
  return {
    name: source.name,
    nameHi: source.nameHi ?? '',
    kind: source.kind,
    basePrice: String(source.basePrice ?? ''),
    perKwPrice: String(source.perKwPrice ?? ''),
    sac: source.sac,
    inclusions: source.inclusions.join('\n'),
    inclusionsHi: source.inclusionsHi?.join('\n') ?? '',
    scope: source.scope,
    scopeHi: source.scopeHi ?? '',
    checklist: source.checklist.join('\n'),
    checklistHi: source.checklistHi?.join('\n') ?? '',
    active: source.active ?? true,
  };
}
