import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from './useIsForeground';

/** False while another screen covers this one, or the app is in the background. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
