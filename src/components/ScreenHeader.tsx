import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/theme/theme';

import { Bar } from './Bar';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Takes the back button's position; null leaves it empty. */
  leading?: ReactNode;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <Bar style={styles.header}>
      {leading}
      <View style={styles.titles}>
        {title !== undefined && (
          <Text variant="title" role="heading" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Bar>
  );
}

function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: layout.screenMargin,
    paddingTop: 8,
    paddingBottom: 4,
  },
  titles: { flex: 1 },
});
