import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { dismissOverlay, overlayStore } from '@/lib/dialogs';

/** Handles Android's back button while mounted. It closes an open dialog, or else goes to the component mounted last. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(() => (overlayStore.getValue() ? dismissOverlay() : onPress()));
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
