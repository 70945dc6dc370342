import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CallBanners } from '@/components/call/CallBanners';
import { CallHeader } from '@/components/call/CallHeader';
import { SheetPanelHost, SidePanelHost } from '@/components/call/PanelHost';
import { Stage } from '@/components/call/Stage';
import { Toolbar } from '@/components/call/Toolbar';
import { Column, Row } from '@/components/ui';
import { colors } from '@/lib/theme';

export function CallScreen(): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <StatusBar style="light" />
      <CallHeader />
      <CallBanners />
      <SheetPanelHost>
        <Row isFlexible align="stretch">
          <Column isFlexible>
            <Stage />
          </Column>
          <SidePanelHost />
        </Row>
        <Toolbar />
      </SheetPanelHost>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.callBackground } });
