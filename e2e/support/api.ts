/** Arranges data through the HTTP API. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const PHOTO_PATH = 'e2e/support/roof.jpg';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The date in India, `dayOffset` days from today. */
export function getDate(dayOffset) {
  const instant = new Date(Date.now() + dayOffset * DAY_MS);
  return instant.toLocaleDateString('sv', { timeZone: 'Asia/Kolkata' });
}

export async function sendRequest(url, method, body, token) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export async function signInAccount(apiUrl, email) {
  const session = await sendRequest(`${apiUrl}/auth/google`, 'POST', { idToken: `dev:${email}` });
  const fetchJson = (method, path, body) => sendRequest(apiUrl + path, method, body, session.token);
  return { ...session, id: session.user.id, apiUrl, fetchJson };
}

export async function createAccount(apiUrl, profile = {}) {
  const email = `${randomUUID()}@example.com`;
  const account = await signInAccount(apiUrl, email);
  await account.fetchJson('PATCH', '/me', { name: 'Asha Menon', phone: '9812345678', ...profile });
  return signInAccount(apiUrl, email);
}

async function uploadPhoto(account, purpose) {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', new Blob([readFileSync(PHOTO_PATH)]), 'image.jpg');
  return (await account.fetchJson('POST', '/uploads', form)).id;
}

export async function createApplicant(apiUrl, fields = {}) {
  const provider = await createAccount(apiUrl, { role: 'provider', name: 'Manoj Patil' });
  const profile = await provider.fetchJson('PUT', '/me/provider-profile', {
    businessName: `Surya Care ${provider.id.slice(0, 4)}`,
    pincodes: ['560001'],
    experienceYears: 4,
    idDocumentId: await uploadPhoto(provider, 'id_document'),
    ...fields,
  });
  return { ...provider, businessName: profile.businessName };
}

export async function createVerifiedProvider(admin, fields = {}) {
  const provider = await createApplicant(admin.apiUrl, fields);
  await admin.fetchJson('POST', `/admin/providers/${provider.id}/approve`, {});
  return provider;
}

export function createSite(customer, fields = {}) {
  return customer.fetchJson('POST', '/sites', {
    name: 'Home rooftop',
    type: 'residential',
    capacityKw: 5.5,
    panelCount: 10,
    roofType: 'rcc',
    address: '12 Lake Road, Bengaluru',
    pincode: '560001',
    ...fields,
  });
}

export async function createBooking(customer, site, date = getDate(5), slot = 'morning') {
  const { items } = await customer.fetchJson('GET', `/sites/${site.id}/quotes`);
  const quote = items.find(({ service }) => service.kind === 'cleaning');
  return customer.fetchJson('POST', '/bookings', {
    siteId: site.id,
    serviceId: quote.serviceId,
    date,
    slot,
    scopeAccepted: true,
    expectedTotal: quote.total,
  });
}

export function assignBooking(admin, booking, provider) {
  return admin.fetchJson('POST', `/admin/bookings/${booking.id}/assign`, {
    providerId: provider.id,
  });
}

export async function completeBooking(provider, booking) {
  const { checklistItems } = await provider.fetchJson('POST', `/bookings/${booking.id}/start`);
  return provider.fetchJson('POST', `/bookings/${booking.id}/report`, {
    checklist: checklistItems.map((item) => ({ item, ok: true })),
    beforePhotos: [await uploadPhoto(provider, 'report_photo')],
    afterPhotos: [await uploadPhoto(provider, 'report_photo')],
    notes: 'All panels washed.',
  });
}
