import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';

/** Covers Chinese and Latin text. */
export const FONT_FAMILY = 'Noto Sans SC';

const FONT_MODULE = '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';

/** Makes `FONT_FAMILY` available to every canvas, whichever fonts the system has. */
export function registerFonts(): void {
  if (!GlobalFonts.has(FONT_FAMILY)) {
    GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_MODULE), FONT_FAMILY);
  }
}
