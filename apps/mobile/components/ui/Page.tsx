import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii } from '@/lib/theme';

/** The mint background of every light screen. Its content adds the bottom inset, so that it can scroll there. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={styles.page}>
      {isFocused && <StatusBar style="dark" />}
      <View style={styles.circles}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </View>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.content}>
        {children}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
  circles: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.circle },
  topCircle: { top: -50, right: -70, width: 220, height: 220 },
  bottomCircle: { bottom: '18%', left: -100, width: 170, height: 170, opacity: 0.6 },
});
