import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HostedMeeting, Invitation, Recording } from '@xinglin/protocol';

export type TabParamList = {
  Home: undefined;
  MyMeetings: undefined;
  Recordings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Join: { invitation?: Invitation; isExpired?: boolean } | undefined;
  Settings: undefined;
  SignIn: { isExpired?: boolean } | undefined;
  MeetingEditor: { meeting?: HostedMeeting } | undefined;
  RecordingPlayer: { recording: Recording };
  Meeting: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

/** For navigation from outside a screen component. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

/** Closes every stack screen and shows the tab. */
export function returnToTab(screen: keyof TabParamList): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}
