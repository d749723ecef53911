/** Form-field checks. They give quick feedback; the server's checks decide. */
import { z } from 'zod/v3';

import { formatNumber } from './format';
import { i18n } from './i18n';

const DEVANAGARI_ZERO = 0x0966;
const SPACES_AND_FORMAT_MARKS = /[\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

/** Converts Devanagari digits to ASCII, and drops spaces and the invisible marks of a paste. */
export function normalizeNumericText(text: string): string {
  return text
    .replace(SPACES_AND_FORMAT_MARKS, '')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

function isMobileNumber(text: string): boolean {
  return /^(\+?91|0091|0)?[6-9]\d{9}$/.test(normalizeNumericText(text).replace(/[-().]/g, ''));
}

export function isPincode(text: string): boolean {
  return /^[1-9]\d{5}$/.test(normalizeNumericText(text));
}

type TextSchema = z.ZodType<string, z.ZodTypeDef, string>;

// Messages are functions, so that they use the language at the time of validation.
export function getRequiredError(): { message: string } {
  return { message: i18n.t('common.validation.required') };
}

export function createOptionalTextSchema(maxLength: number): TextSchema {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength,
      () => ({ message: i18n.t('common.validation.tooLong', { maxLength }) }),
    );
}

export function createRequiredTextSchema(maxLength: number): TextSchema {
  return createOptionalTextSchema(maxLength).refine((text) => text !== '', getRequiredError);
}

/** Parses a typed whole number, with or without grouping commas. */
export function createIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number, z.ZodTypeDef, string> {
  const parseInteger = (text: string): number => {
    const digits = normalizeNumericText(text);
    return /^\d+(,\d{2,3})*$/.test(digits) && !/,\d{2}$/.test(digits)
      ? Number(digits.replaceAll(',', ''))
      : NaN;
  };
  const isInRange = (text: string): boolean =>
    parseInteger(text) >= min && parseInteger(text) <= max;
  const range = { min: formatNumber(min), max: formatNumber(max) };
  return z
    .string()
    .refine(isInRange, () => ({ message: i18n.t('common.validation.integerRange', range) }))
    .transform(parseInteger);
}

function getPhoneError(): { message: string } {
  return { message: i18n.t('common.validation.phone') };
}

export const phoneSchema = z.string().refine(isMobileNumber, getPhoneError);

export const optionalPhoneSchema = z
  .string()
  .refine((text) => !text.trim() || isMobileNumber(text), getPhoneError);

export const pincodeSchema = z
  .string()
  .refine(isPincode, () => ({ message: i18n.t('common.validation.pincode') }));
