const DIGIT_SEPARATORS = /[\s\p{Dash}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const BIDIRECTIONAL_CONTROLS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}]/u;

/** Every length limit counts code points, so an emoji or a rare Chinese character counts once. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Converts full-width digits and removes spaces, dashes and invisible formatting characters. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(DIGIT_SEPARATORS, '');
}

/**
 * Keeps line breaks, and removes what PostgreSQL cannot store (NUL, lone surrogates) or what would
 * reorder neighbouring text. Returns an empty string when no character is visible.
 */
export function normalizeMultilineText(text: string): string {
  const normalized = text
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .replace(/\p{Cs}/gu, '')
    .replace(BIDIRECTIONAL_CONTROLS, '')
    .normalize('NFC')
    .trim();
  return VISIBLE_CHARACTER.test(normalized) ? normalized : '';
}

export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}
