import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '@/theme/theme';

const CORNERS_PATH =
  'M2 22V13A11 11 0 0 1 13 2H22 M78 2H87A11 11 0 0 1 98 13V22 ' +
  'M98 78V87A11 11 0 0 1 87 98H78 M22 98H13A11 11 0 0 1 2 87V78';

/** A guide for aiming, centred in its parent. The camera decodes its whole picture. */
export function Viewfinder({ size, color }: { size: number; color: ColorName }): ReactElement {
  return (
    <View style={styles.viewfinder} aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
        {/* The outline keeps the corners visible on white paper. */}
        <Path d={CORNERS_PATH} stroke={colors.shadow} strokeWidth={2.8} />
        <Path d={CORNERS_PATH} stroke={colors[color]} strokeWidth={1.8} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
