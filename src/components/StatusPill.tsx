import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { colors, radii, type Tone, tones } from '@/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function StatusPill({
  label,
  tone,
  icon,
  accessibilityLabel,
}: StatusPillProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="smallStrong" color={foreground} aria-label={accessibilityLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
});
