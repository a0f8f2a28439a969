import { type ReactElement, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { ConnectionFormValues, FormProblem } from '@/domain/connectionForm';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { IconName } from '@/theme/icons';
import { colors, radii } from '@/theme/theme';

import type { ConnectionForm } from './useConnectionForm';
import type { FieldScroll } from './useFieldScroll';

interface FormFieldProps extends TextInputProps {
  form: ConnectionForm;
  scroll: FieldScroll;
  name: keyof ConnectionFormValues;
  /** A field whose validity depends on this one's value. */
  dependentName?: keyof ConnectionFormValues;
  icon: IconName;
  hint?: string;
  trailing?: ReactNode;
}

export function FormField({
  form,
  scroll,
  name,
  dependentName,
  icon,
  hint,
  trailing,
  ...inputProps
}: FormFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: dependentName } });
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`editor.${name}`);
  const error = fieldState.error && t(`editor.problems.${fieldState.error.type as FormProblem}`);
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field} onLayout={(event) => scroll.recordField(name, event)}>
      <Text variant="caption" color="bodyText" style={styles.text} aria-hidden>
        {label}
      </Text>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <Icon name={icon} size={20} color={isFocused ? 'accent' : 'secondaryText'} />
        <TextField
          ref={ref}
          aria-label={label}
          accessibilityHint={note}
          value={value}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
            scroll.revealField(name);
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          returnKeyType="next"
          submitBehavior="submit"
          {...inputProps}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <Text variant="caption" color={error ? 'error' : 'secondaryText'} style={styles.text}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.selectedBorder },
  invalid: { borderColor: colors.error },
});
