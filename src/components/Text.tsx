import { memo, type ReactElement, type ReactNode, use } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { MaxFontScaleContext } from '@/hooks/useFontScale';
import { type ColorName, colors, typography } from '@/theme/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

/** Titles are large already; at twice the size one German word would exceed the screen. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  display: 1.3,
  title: 1.6,
};

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const maxFontScale = Math.min(use(MaxFontScaleContext), MAX_FONT_SCALES[variant] ?? Infinity);
  return (
    <PaperText
      maxFontSizeMultiplier={maxFontScale}
      android_hyphenationFrequency="normal"
      style={[
        typography[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
      {...props}
    />
  );
});
