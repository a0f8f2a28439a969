import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { colors, type Tone, tones } from '@/theme/theme';

import { Icon } from './Icon';

interface IconChipProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconChip({ icon, tone = 'primary', size = 44 }: IconChipProps): ReactElement {
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.chip, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center' },
});
