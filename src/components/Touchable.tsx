import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '@/theme/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const PRESSED_STYLE = { opacity: 0.7 };
const DISABLED_STYLE = { opacity: layout.disabledOpacity };
const MIN_SIZE_STYLE = { minWidth: layout.touchTarget, minHeight: layout.touchTarget };

/** The base of every control: a button of at least the touch target size that shows when pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        MIN_SIZE_STYLE,
        style,
        pressed && PRESSED_STYLE,
        props.disabled && DISABLED_STYLE,
      ]}
      {...props}
    />
  );
}
