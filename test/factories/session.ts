import { Buffer } from 'node:buffer';

export function buildUser(fields = {}) {
  return {
    id: 'user-1',
    email: 'riya@example.com',
    role: 'customer',
    name: 'Riya Sharma',
    phone: '9876543210',
    orgName: null,
    language: 'en',
    remindersEnabled: true,
    createdAt: '2026-09-01T04:30:00Z',
    ...fields,
  };
}

export function buildSession(userFields = {}) {
  const user = buildUser(userFields);
  const claims = { sub: user.id, role: user.role, exp: Date.parse('2027-02-09') / 1000 };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return { token: `header.${payload}.signature`, user };
}
