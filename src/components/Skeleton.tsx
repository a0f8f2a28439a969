import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, StyleSheet, View } from 'react-native';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { colors, layout, radii } from '@/theme/theme';

interface SkeletonProps {
  itemCount: number;
  itemWidth: DimensionValue;
  itemHeight: number;
}

/** Placeholders in the shape of the cards or tiles that are loading. */
export function Skeleton({ itemCount, itemWidth, itemHeight }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.items, { opacity }]}
    >
      {Array.from({ length: itemCount }, (_, index) => (
        <View key={index} style={[styles.item, { width: itemWidth, height: itemHeight }]}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.gap },
  item: {
    justifyContent: 'center',
    gap: 8,
    padding: 12,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  line: { width: '40%', height: 9, borderRadius: 5, backgroundColor: colors.border },
  titleLine: { width: '62%', height: 11 },
});
