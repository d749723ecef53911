import { applicationSchema } from './applicationSchema';

function parsePincodes(pincodes) {
  const fields = { businessName: 'Sunline', experienceYears: '6', idDocumentId: 'document-1' };
  return applicationSchema.safeParse({ ...fields, pincodes });
}

it.each([
  '560001, 560002',
  '560001 560002',
  '560001\r\n560002\n',
  '560001,560002,560001',
  '560 001; 560 002',
  '५६०००१, \u202A560002\u202C',
])('reads two pincodes from %j', (text) => {
  expect(parsePincodes(text).data.pincodes).toEqual(['560001', '560002']);
});

it('names the entry that is not a pincode', () => {
  expect(parsePincodes('560001, 012345').error.issues[0].message).toBe(
    '“012345” is not a 6-digit pincode.',
  );
});

it('refuses a list of separators only', () => {
  expect(parsePincodes(' , ').error.issues[0].message).toBe('Add at least one pincode.');
});
