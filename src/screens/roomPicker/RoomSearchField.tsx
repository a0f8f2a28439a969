import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { colors, radii } from '@/theme/theme';

interface RoomSearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function RoomSearchField({ query, onChangeQuery }: RoomSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="secondaryText" />
      <TextField
        role="searchbox"
        aria-label={t('rooms.search')}
        placeholder={t('rooms.search')}
        value={query}
        onChangeText={onChangeQuery}
        returnKeyType="search"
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
});
