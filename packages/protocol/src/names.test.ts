import { expect, it } from 'vitest';
import { getInitials } from './names';

it.each([
  ['Dr Chen Wei', 'CW'],
  ['Dr Lin', 'L'],
  ['欧阳明华', '明华'],
  ['林医生', '林'],
  ['医生', '医生'],
  ['😀 smile', '😀S'],
])('gives %s the initials %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
