import { estimateReadingMinutes, parseArticle } from './articleText';

it.each([
  ['# Water', { kind: 'heading', text: 'Water' }],
  ['## Water', { kind: 'heading', text: 'Water' }],
  ['- Rinse', { kind: 'bullet', text: 'Rinse' }],
  ['• Rinse', { kind: 'bullet', text: 'Rinse' }],
  ['12. Rinse', { kind: 'step', text: 'Rinse', number: '12' }],
  ['२) धोएँ', { kind: 'step', text: 'धोएँ', number: '२' }],
  ['5.5 units a day', { kind: 'paragraph', text: '5.5 units a day' }],
  ['#1 mistake', { kind: 'paragraph', text: '#1 mistake' }],
  ['<script>alert(1)</script>', { kind: 'paragraph', text: '<script>alert(1)</script>' }],
])('parses the line %s', (line, expected) => {
  expect(parseArticle(line)).toEqual([expected]);
});

it('ignores blank lines and carriage returns', () => {
  expect(parseArticle('One\r\n\r\nTwo\r\n').map(({ text }) => text)).toEqual(['One', 'Two']);
});

it('rounds the reading time up', () => {
  expect(estimateReadingMinutes('word '.repeat(151))).toBe(2);
});
