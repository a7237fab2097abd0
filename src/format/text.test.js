import { getInitials, joinDetails, joinShortDetails } from './text';

test.each([
  ['Maya Reyes', 'MR'],
  [' maya  de la  Cruz ', 'MC'],
  ['Maya', 'M'],
  ['𠮷田 花', '𠮷花'],
  ['', ''],
])('takes the initials of %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('joins only the details that are present', () => {
  expect(joinDetails('Run', null, '', 'Today')).toBe('Run · Today');
});

test('short details wrap only at their separators', () => {
  expect(joinShortDetails('5 km', null, '5:00 /km')).toBe('5\u00A0km · 5:00\u00A0/km');
});
