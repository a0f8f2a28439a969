import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/theme/icons';
import { colors, radii } from '@/theme/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `plain` has no background, for use inside a card or field. */
  variant?: 'round' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  disabled,
}: IconButtonProps): ReactElement {
  const isRound = variant === 'round';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isRound && styles.round]}
    >
      <Icon name={icon} color={isRound ? 'text' : 'secondaryText'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radii.pill, backgroundColor: colors.translucentControl },
});
