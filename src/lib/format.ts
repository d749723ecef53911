const numberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 3 });
const paiseFormat = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });

/** Keeps `text` on one line, with no-break spaces and a word joiner after each dash. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0').replaceAll('–', '–\u2060');
}

/** Uses Indian digit grouping: 12,34,567. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatRupees(amount: number): string {
  return `₹${formatNumber(amount)}`;
}

export function formatPaise(paise: number): string {
  return `₹${paiseFormat.format(paise / 100)}`;
}

export function formatCapacity(capacityKw: number): string {
  return preventWrapping(`${formatNumber(capacityKw)} kW`);
}

/** The server stores a mobile number as 10 digits, and any other number already formatted. */
export function isStoredMobileNumber(phone: string): boolean {
  return /^\d{10}$/.test(phone);
}

export function formatPhone(phone: string): string {
  return preventWrapping(
    isStoredMobileNumber(phone) ? `${phone.slice(0, 5)} ${phone.slice(5)}` : phone,
  );
}

/** Joins the present parts with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
