import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { nativeAdapters } from '@/native/nativeAdapters';

registerRootComponent(() => createElement(App, { adapters: nativeAdapters }));
