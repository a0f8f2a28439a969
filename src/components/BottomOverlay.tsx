import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout } from '@/theme/theme';

import { Bar } from './Bar';

/** Floats over the end of a list, so that its content appears without moving any row. */
export function BottomOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.overlay}>
      <LinearGradient colors={[colors.backgroundClear, colors.background]} style={styles.fade} />
      <Bar style={styles.content}>{children}</Bar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 32, pointerEvents: 'none' },
  content: {
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
    gap: layout.gap,
    paddingHorizontal: layout.screenMargin,
    paddingBottom: layout.gap,
    pointerEvents: 'box-none',
  },
});
