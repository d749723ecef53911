import { buildSite } from '@test/factories/sites';

import {
  findCommonDueKind,
  formatVisitDates,
  getVisitDate,
  listVisitDates,
  mergeSites,
} from './draft';

function buildSites(count) {
  return Array.from({ length: count }, (_, index) => buildSite({ id: `site-${index + 1}` }));
}

const DRAFT = { sites: buildSites(3), date: '2027-01-20', siteDates: { 'site-1': '2027-01-14' } };

it('formats differing dates as a range', () => {
  expect(formatVisitDates(DRAFT)).toBe('14\u00A0Jan – 20\u00A0Jan');
});

it('has no visit dates while one site lacks a date', () => {
  expect(listVisitDates({ ...DRAFT, date: undefined })).toEqual([]);
});

it('ignores a site’s own date once it is the only site', () => {
  expect(getVisitDate({ ...DRAFT, sites: buildSites(1) }, 'site-1')).toBe('2027-01-20');
});

it('selects a site only once', () => {
  expect(mergeSites(buildSites(2), buildSites(3))).toHaveLength(3);
});

it('selects at most 500 sites', () => {
  expect(mergeSites([], buildSites(501))).toHaveLength(500);
});

describe('findCommonDueKind', () => {
  const overdueInspection = buildSite({ nextDueDate: '2020-01-01', nextDueKind: 'inspection' });

  it('returns the kind that is due at every site', () => {
    expect(findCommonDueKind([overdueInspection, overdueInspection])).toBe('inspection');
  });

  it('returns no kind when the sites differ', () => {
    expect(findCommonDueKind([overdueInspection, buildSite()])).toBeUndefined();
  });

  it('ignores a distant due date', () => {
    expect(
      findCommonDueKind([{ ...overdueInspection, nextDueDate: '2099-01-01' }]),
    ).toBeUndefined();
  });
});
