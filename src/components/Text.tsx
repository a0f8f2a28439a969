import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type ColorName, colors, layout, typography } from '@/theme/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

/** Titles are large already; at twice the size one German word would exceed the screen. */
const MAX_TITLE_FONT_SCALE = 1.3;

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <PaperText
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : layout.maxFontScale}
      android_hyphenationFrequency="normal"
      style={[
        typography[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
      {...props}
    />
  );
}
