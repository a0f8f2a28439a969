import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

const MIN_TALL_WINDOW_HEIGHT = 640;

/** Whether decoration should give way to text: on a small phone, in landscape or with large text. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_TALL_WINDOW_HEIGHT;
}
