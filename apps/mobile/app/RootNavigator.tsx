import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useInvitationLinks } from '@/hooks/useInvitationLinks';
import { t } from '@/lib/i18n';
import { navigationRef, type StackParamList } from '@/lib/navigation';
import { colors } from '@/lib/theme';
import { JoinScreen } from './guest/JoinScreen';
import { SettingsScreen } from './guest/SettingsScreen';
import { MeetingEditorScreen } from './host/MeetingEditorScreen';
import { RecordingPlayerScreen } from './host/RecordingPlayerScreen';
import { SignInScreen } from './host/SignInScreen';
import { MeetingScreen } from './meeting/MeetingScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();
const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export function RootNavigator(): ReactElement {
  const { activeMeeting } = useServices();
  useInvitationLinks();

  /** After the error boundary has remounted the navigator, a call may still be running. */
  function showActiveMeeting(): void {
    if (activeMeeting.getValue()) {
      navigationRef.navigate('Meeting');
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={showActiveMeeting}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen
          name="MeetingEditor"
          component={MeetingEditorScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="RecordingPlayer" component={RecordingPlayerScreen} />
        <Stack.Screen name="Meeting" component={MeetingScreen} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
