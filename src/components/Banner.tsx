import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFontScale } from '@/hooks/useFontScale';
import type { IconName } from '@/theme/icons';
import { colors, layout, radii, type Tone, tones } from '@/theme/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';
import { Text } from './Text';

export interface BannerAction {
  label: string;
  onPress(): void;
}

export interface BannerProps {
  tone: Extract<Tone, 'primary' | 'success' | 'error'>;
  title: string;
  message?: string;
  icon?: IconName;
  isBusy?: boolean;
  actions?: BannerAction[];
  onDismiss?(): void;
}

const DEFAULT_ICONS: Record<BannerProps['tone'], IconName> = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
};

/** On a phone, a lone action stands beside a short text, unless that leaves the text less width than this. */
const MIN_TEXT_WIDTH = 130;
const MAX_COMPACT_MESSAGE_LENGTH = 70;

/** A result or problem that leaves the screen usable. Screen readers announce it. */
export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  isBusy = false,
  actions = [],
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const isWide = useWindowDimensions().width >= layout.maxContentWidth;
  const controlCount = actions.length + (onDismiss ? 1 : 0);
  const isCompact = controlCount === 1 && (message?.length ?? 0) <= MAX_COMPACT_MESSAGE_LENGTH;
  const textBasis = isWide || isCompact ? MIN_TEXT_WIDTH * fontScale : '100%';
  useAnnouncement(message ? `${title}. ${message}` : title);

  return (
    <View style={[styles.banner, tone === 'error' && styles.error]}>
      <View style={styles.icon}>
        {isBusy ? <Spinner /> : <Icon name={icon} color={tones[tone].foreground} />}
      </View>
      <View style={[styles.body, onDismiss && styles.dismissibleBody]}>
        <View accessible role="alert" style={[styles.texts, { flexBasis: textBasis }]}>
          <Text variant="bodyStrong">{title}</Text>
          {message ? (
            <Text variant="caption" color="bodyText">
              {message}
            </Text>
          ) : null}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Button key={label} variant="link" label={label} onPress={onPress} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.control,
    boxShadow: `0 4px 20px ${colors.shadow}`,
  },
  error: { borderColor: colors.errorBorder, backgroundColor: colors.errorTint },
  icon: { paddingTop: 10 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  dismissibleBody: { paddingRight: 30 },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 11 },

  // Wrapped actions line up with the text and close the gap that their touch targets leave.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    marginLeft: -6,
    columnGap: 6,
    marginTop: -8,
  },
  dismiss: { position: 'absolute', top: 0, right: 0 },
});
