import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { colors, layout, radii, typography } from '@/theme/theme';

interface RoomSearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function RoomSearchField({ query, onChangeQuery }: RoomSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={t('rooms.search')}
        placeholder={t('rooms.search')}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={layout.maxFontScale}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.selectedBorder}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('rooms.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: 6,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.translucentControl,
  },
  input: {
    flex: 1,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    minHeight: 48,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.heading.fontSize,
  },
});
