import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import type { IconName } from '@/theme/icons';
import { type ColorName, colors } from '@/theme/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
});
