import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, layout, typography } from '@/theme/theme';

/** The bare input, without corrections; the surrounding box shows focus and errors. */
export function TextField({
  style,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={layout.maxFontScale}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.selectedBorder}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
  },
});
