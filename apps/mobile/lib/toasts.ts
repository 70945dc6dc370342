import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { getErrorMessage } from './errorMessages';
import { playHaptic } from './haptics';

export function showToast(message: string, type: 'info' | 'success' | 'danger' = 'info'): void {
  showMessage({ message, type });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  playHaptic('actionSucceeded');
  showToast(message, 'success');
}

export function showErrorToast(error: unknown): void {
  playHaptic('actionFailed');
  showToast(getErrorMessage(error), 'danger');
}
