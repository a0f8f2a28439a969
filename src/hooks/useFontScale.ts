import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { layout } from '@/theme/theme';

/** How far the system may enlarge the text below this context. */
export const MaxFontScaleContext = createContext<number>(layout.maxFontScale);

/** The factor by which the system enlarges the text here; at least 1, for sizing layouts. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), use(MaxFontScaleContext));
}
