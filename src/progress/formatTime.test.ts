import { i18n } from '../i18n';
import { formatDay, formatDuration } from './formatTime';

const NOW = new Date(2027, 2, 10, 0, 30);

it.each([
  [59, '59\u00A0s'],
  [60, '1\u00A0min'],
  [3599, '59\u00A0min'],
  [3900, '1\u00A0h\u00A005'],
])('formats %i seconds as %s', (totalSeconds, expected) => {
  expect(formatDuration(totalSeconds, i18n.t)).toBe(expected);
});

it.each([
  [new Date(2027, 2, 10, 0, 0), 'aujourd’hui'],
  [new Date(2027, 2, 9, 23, 59), 'hier'],
  [new Date(2027, 2, 8, 23, 59), 'le 8 mars'],
  [new Date(2027, 2, 1), 'le 1er mars'],
  [new Date(2026, 11, 11), 'le 11 décembre 2026'],
])('formats the day of %p as %s', (date, expected) => {
  expect(formatDay(date, NOW, i18n.t)).toBe(expected);
});
