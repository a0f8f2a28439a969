import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/theme';

import { IconChip } from './IconChip';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  /** A short line, such as the scope. */
  subtitle?: string;
  /** Whole sentences. */
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

export function SheetHeader({
  title,
  subtitle,
  message,
  icon,
  tone,
}: SheetHeaderProps): ReactElement {
  // A sheet can change its content while it stays open, which a screen reader would not notice.
  useAnnouncement(title);
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.header}>
      {icon && !isShortWindow && (
        <View style={styles.icon}>
          <IconChip icon={icon} tone={tone} />
        </View>
      )}
      <Text variant="title" role="heading">
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="secondaryText">
          {subtitle}
        </Text>
      )}
      {message !== undefined && (
        <Text color="secondaryText" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: 4, paddingBottom: 6 },
  icon: { marginBottom: 10 },
  message: { marginTop: 4 },
});
