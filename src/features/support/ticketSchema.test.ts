import { formatSubject } from './ticketSchema';

it('joins the lines of a subject', () => {
  expect(formatSubject('Low output\nsince Monday')).toBe('Low output since Monday');
});

it('truncates a subject to 120 characters', () => {
  expect(formatSubject('a'.repeat(121))).toBe(`${'a'.repeat(119)}…`);
});

it('drops an emoji that truncation would split', () => {
  expect(formatSubject(`${'a'.repeat(118)}🙏🙏`)).toBe(`${'a'.repeat(118)}…`);
});
