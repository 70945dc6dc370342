import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { App } from '@/app/App';
import { language } from '@/lib/i18n';
import { browserAdapters } from './browserAdapters';
import { loadPreviewFont } from './font';
import './preview.css';
import './touchClicks';
import { previewSettings } from './settings';

document.documentElement.lang = language === 'zh' ? 'zh-Hans' : 'en';
document.body.classList.toggle('fake-media', previewSettings.showsFakeMediaNotice);

// A browser scrolls a clipped view to reveal a control inside it, such as a sheet that is opening. A phone does not.
function undoClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
    Object.assign(target, { scrollTop: 0, scrollLeft: 0 });
  }
}
document.addEventListener('scroll', undoClippedScroll, { capture: true });

// The sign-in popup returns to this page too. It hands its code to the opener and shows nothing.
if (maybeCompleteAuthSession().type !== 'success') {
  loadPreviewFont();
  registerRootComponent(() => <App adapters={browserAdapters} />);
}
