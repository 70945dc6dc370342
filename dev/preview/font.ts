import interFont from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';

/** Inter stands in for the phone's system font; see preview.css. */
export function loadPreviewFont(): void {
  document.fonts.add(
    new FontFace('Preview Inter', `url(${Asset.fromModule(interFont).uri})`, { weight: '100 900' }),
  );
}
