import { describe, expect, it } from 'vitest';
import { displayNameField, formatMeetingNumber, meetingNumberField, passcodeField } from './meetings';

describe('meetingNumberField', () => {
  it.each(['123456789', '123 4567 8901'])('accepts %j', (input) => {
    expect(meetingNumberField.isValidSync(input)).toBe(true);
  });

  it.each(['', '12345678', '123456789012', '1234567890a', 12345678901])('refuses %j', (input) => {
    expect(meetingNumberField.isValidSync(input)).toBe(false);
  });
});

describe('passcodeField', () => {
  it('keeps leading zeros', () => {
    expect(passcodeField.validateSync('００４２')).toBe('0042');
  });

  it('treats blank input as absent', () => {
    expect(passcodeField.validateSync('  ')).toBeUndefined();
  });
});

describe('displayNameField', () => {
  it('accepts 32 characters outside the basic plane', () => {
    expect(displayNameField.isValidSync('𠮷'.repeat(32))).toBe(true);
  });

  it('refuses 33 characters', () => {
    expect(() => displayNameField.validateSync('林'.repeat(33))).toThrow('invalid_display_name');
  });
});

describe('formatMeetingNumber', () => {
  it('groups the digits as 3, 4 and 4', () => {
    expect(formatMeetingNumber('12345678901')).toBe('123 4567 8901');
  });
});
