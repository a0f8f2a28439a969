import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { MaxFontScaleContext } from '@/hooks/useFontScale';
import { layout } from '@/theme/theme';

/** A view that does not scroll. Its text grows less, so that large text leaves room for content. */
export function Bar(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={layout.maxBarFontScale}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
