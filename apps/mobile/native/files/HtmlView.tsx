import { useReducer, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '@/lib/files/adapters';
import { colors } from '@/lib/theme';

export function HtmlView({ html, baseUrl, label }: HtmlViewProps): ReactElement {
  // The system ends a web view's process when memory is short, which leaves the view blank.
  // `reload` would request `baseUrl` instead of showing `html` again.
  const [mountCount, remountView] = useReducer((count: number) => count + 1, 0);
  return (
    <WebView
      key={mountCount}
      source={{ html, baseUrl }}
      accessibilityLabel={label}
      // Nothing that the view loads is written to disk.
      incognito
      cacheEnabled={false}
      style={styles.view}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
    />
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: colors.callBackground } });
