import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS reports `inactive` under system dialogs, while the screen is still visible. */
function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Whether the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, isAppInForeground) && isFocused;
}
