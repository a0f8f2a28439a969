import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import type { IconName } from '@/theme/icons';
import { colors, radii, type Tone } from '@/theme/theme';

import { IconChip } from './IconChip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListCardProps extends AccessibilityProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Beside the title, or below it when the line is too short. */
  badge?: ReactNode;
  subtitle?: string;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  trailing?: ReactNode;
  /** `sheet` has the lighter fill that shows on a bottom sheet. */
  surface?: 'screen' | 'sheet';
  onPress?(): void;
  disabled?: boolean;
}

/** Larger text needs the icon's width to keep long words in one piece. */
const MAX_FONT_SCALE_WITH_ICON = 1.3;

export function ListCard({
  icon,
  tone,
  title,
  badge,
  subtitle,
  children,
  trailing,
  surface = 'screen',
  onPress,
  disabled,
  ...accessibilityProps
}: ListCardProps): ReactElement {
  const isLargeText = useFontScale() > MAX_FONT_SCALE_WITH_ICON;
  const style = [styles.card, styles[surface]];
  const content = (
    <>
      {!isLargeText && <IconChip icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable style={style} onPress={() => onPress()} disabled={disabled} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={style} accessible {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 13,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  screen: { backgroundColor: colors.surface, borderColor: colors.border },
  sheet: { backgroundColor: colors.control, borderColor: colors.control },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
  title: { maxWidth: '100%' },
  texts: { flex: 1, gap: 1 },
});
