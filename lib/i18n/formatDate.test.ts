import { createI18n } from './createI18n';
import { formatDate } from './formatDate';

const NOW_EPOCH_MS = Date.parse('2027-03-01T00:30');

it.each([
  ['2027-03-01T00:00', 'Today'],
  ['2027-02-28T23:59', 'Yesterday'],
  ['2027-02-27T23:59', 'Feb 27'],
  ['2026-12-28T12:00', 'Dec 28, 2026'],
])('formats %s as %s', (localTime, expectedText) => {
  expect(formatDate(createI18n('en'), Date.parse(localTime), NOW_EPOCH_MS)).toBe(expectedText);
});

it('uses the date format of the language', () => {
  expect(formatDate(createI18n('ja'), Date.parse('2027-01-03T12:00'), NOW_EPOCH_MS)).toBe('1月3日');
});
