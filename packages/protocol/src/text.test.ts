import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countCodePoints, normalizeDigits, normalizeMultilineText, normalizeSingleLineText } from './text';

describe('normalizeDigits', () => {
  it.each([
    '１２３　４５６７　８９０１',
    '123-4567-8901',
    '123–4567—8901',
    '\u202A123 4567\u00A08901\u200B\n',
  ])('reads %j as the plain number', (input) => {
    expect(normalizeDigits(input)).toBe('12345678901');
  });
});

describe('countCodePoints', () => {
  it('counts a character outside the basic plane once', () => {
    expect(countCodePoints('𠮷👍a')).toBe(3);
  });
});

describe('normalizeSingleLineText', () => {
  it('collapses line breaks and repeated spaces', () => {
    expect(normalizeSingleLineText('  Dr\r\n\tLin　 ')).toBe('Dr Lin');
  });

  it('returns an empty string for invisible characters alone', () => {
    expect(normalizeSingleLineText('\u200B\u3164 ')).toBe('');
  });

  it('removes a right-to-left override', () => {
    expect(normalizeSingleLineText('Dr \u202ELin')).toBe('Dr Lin');
  });
});

describe('normalizeMultilineText', () => {
  it('keeps superscripts, which carry clinical meaning', () => {
    expect(normalizeMultilineText('WBC 4×10⁹/L\r\n５mg')).toBe('WBC 4×10⁹/L\n５mg');
  });

  it('never returns text that PostgreSQL cannot store', () => {
    const codeUnits = fc.constantFrom('\0', '\uD83D', '\uDC4D', '\u202E', 'a', '林', '\n');

    fc.assert(
      fc.property(fc.string({ unit: codeUnits }), (text) => {
        expect(normalizeMultilineText(text)).not.toMatch(/[\0\p{Cs}]/u);
      }),
      { seed: 1 },
    );
  });
});
