import { useWindowDimensions } from 'react-native';

import { layout } from '@/theme/theme';

/** The factor by which the system enlarges the app's text; at least 1, for sizing layouts. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), layout.maxFontScale);
}

export function useIsLargeText(): boolean {
  return useFontScale() > 1.3;
}
