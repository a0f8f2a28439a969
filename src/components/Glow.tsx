import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme/theme';

const WIDTH = 420;
const HEIGHT = 260;

/** The blue light in the top right corner of top-level screens. */
export const Glow = memo(function Glow(): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.glow} aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={90} cy={0} r={90} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.glowCore} stopOpacity={0.85} />
            <Stop offset={0.4} stopColor={colors.primary} stopOpacity={0.38} />
            <Stop offset={0.7} stopColor={colors.primary} stopOpacity={0.11} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
