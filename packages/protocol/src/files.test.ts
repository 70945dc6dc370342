import { expect, it } from 'vitest';
import { normalizeFileName } from './files';

it('shortens a long file name in the middle, to 120 code points', () => {
  expect(normalizeFileName(`${'𠮷'.repeat(300)}.pdf`)).toBe(`${'𠮷'.repeat(99)}…${'𠮷'.repeat(16)}.pdf`);
});

it('removes a control character that would disguise the extension', () => {
  expect(normalizeFileName('Labs\u202Efdp.exe')).toBe('Labsfdp.exe');
});
