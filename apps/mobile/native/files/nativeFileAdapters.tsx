import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { FileAdapters, HtmlViewProps } from '@/lib/files/adapters';
import { colors } from '@/lib/theme';
import { pickFiles } from './pickers';
import { clearCache, downloadImage, sendChunk } from './transfers';

function HtmlView({ html, baseUrl, label }: HtmlViewProps): ReactElement {
  return (
    <WebView
      source={{ html, baseUrl }}
      accessibilityLabel={label}
      // Nothing that the view loads is written to disk.
      incognito
      cacheEnabled={false}
      style={styles.view}
    />
  );
}

export const nativeFileAdapters: FileAdapters = { pickFiles, sendChunk, downloadImage, clearCache, HtmlView };

const styles = StyleSheet.create({ view: { backgroundColor: colors.callBackground } });
