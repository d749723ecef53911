/** Form-field checks. They give quick feedback; the server's checks decide. */
import * as z from 'zod/mini';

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

export function isMobileNumber(text: string): boolean {
  return /^(\+?91|0091|0)?[6-9]\d{9}$/.test(normalizeNumericText(text).replace(/[-().]/g, ''));
}

export function isPincode(text: string): boolean {
  return /^[1-9]\d{5}$/.test(normalizeNumericText(text));
}

export function createOptionalTextSchema(maxLength: number): z.ZodMiniString<string> {
  const error = (): string => i18n.t('common.validation.tooLong', { maxLength });
  return z.string().check(z.trim(), z.maxLength(maxLength, { error }));
}

export function createRequiredTextSchema(maxLength: number): z.ZodMiniString<string> {
  const error = (): string => i18n.t('common.validation.required');
  return createOptionalTextSchema(maxLength).check(z.minLength(1, { error }));
}

/** Parses a typed whole number, with or without grouping commas. */
export function createIntegerSchema(min: number, max: number): z.ZodMiniType<number, string> {
  const parseInteger = (text: string): number => {
    const digits = normalizeNumericText(text);
    return /^\d+(,\d{2,3})*$/.test(digits) && !/,\d{2}$/.test(digits)
      ? Number(digits.replaceAll(',', ''))
      : NaN;
  };
  const isInRange = (text: string): boolean =>
    parseInteger(text) >= min && parseInteger(text) <= max;
  const error = (): string =>
    i18n.t('common.validation.integerRange', { min: formatNumber(min), max: formatNumber(max) });
  return z.pipe(z.string().check(z.refine(isInRange, { error })), z.transform(parseInteger));
}

const phoneError = (): string => i18n.t('common.validation.phone');

export const phoneSchema = z.string().check(z.refine(isMobileNumber, { error: phoneError }));

export const optionalPhoneSchema = z
  .string()
  .check(z.refine((text) => !text.trim() || isMobileNumber(text), { error: phoneError }));

export const pincodeSchema = z
  .string()
  .check(z.refine(isPincode, { error: () => i18n.t('common.validation.pincode') }));
