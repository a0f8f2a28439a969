import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/theme/icons';
import { colors, layout, radii } from '@/theme/theme';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'link';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const isLink = variant === 'link';
  const color = isLink ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, !isLink && styles.filled, styles[variant], style]}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && <Icon name={icon} size={isLink ? 18 : 20} color={color} />}
      <Text
        variant={isLink ? 'bodyStrong' : 'heading'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: layout.gap },
  filled: { minHeight: 54, paddingHorizontal: 18, paddingVertical: 10, borderRadius: radii.card },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.border },
  destructive: { backgroundColor: colors.destructive },
  link: { gap: 4, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});
