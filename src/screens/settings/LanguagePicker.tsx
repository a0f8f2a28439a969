import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { LANGUAGE_SETTINGS, type LanguageSetting } from '@/domain/settings';
import { useSetting } from '@/hooks/useAppContext';
import { colors, radii } from '@/theme/theme';

export function LanguagePicker({
  onChange,
}: {
  onChange(language: LanguageSetting): void;
}): ReactElement {
  const { t } = useTranslation();
  const currentLanguage = useSetting('language');
  return (
    <View role="radiogroup" style={styles.group}>
      {LANGUAGE_SETTINGS.map((language) => (
        <Touchable
          key={language}
          role="radio"
          aria-checked={language === currentLanguage}
          style={[styles.option, language === currentLanguage && styles.selected]}
          onPress={() => onChange(language)}
        >
          <Text variant="bodyStrong">{t(`settings.languages.${language}`)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 5,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.primary },
});
