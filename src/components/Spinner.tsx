import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { type ColorName, colors } from '@/theme/theme';

import { Icon } from './Icon';

/** Takes the space of an icon. */
export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  return (
    <View style={styles.box} aria-hidden>
      {isMotionReduced ? (
        <Icon name="timer-sand" color={color} />
      ) : (
        <ActivityIndicator color={colors[color]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center' },
});
