import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { IconName } from '@/theme/icons';
import { layout, type Tone } from '@/theme/theme';

import { IconChip } from './IconChip';
import { ScreenFooter } from './Screen';
import { Text } from './Text';

interface MessageProps {
  /** An icon name, or an illustration. */
  icon: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
  /** Shown below the message. */
  details?: ReactNode;
}

/** A phone in landscape has room for the words only. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 480;

/** An empty or error state, centred in the available space. */
export function Message({ icon, tone, title, message, details }: MessageProps): ReactElement {
  useAnnouncement(title);
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  const iconSize = useIsShortWindow() ? 56 : 80;
  return (
    <View style={styles.message}>
      {hasIcon && (
        <View style={styles.icon}>
          {typeof icon === 'string' ? <IconChip icon={icon} tone={tone} size={iconSize} /> : icon}
        </View>
      )}
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.text}>
        {message}
      </Text>
      {details && <View style={styles.details}>{details}</View>}
    </View>
  );
}

/** A Message that fills a screen, with `children` as its buttons. */
export function MessageView({
  children,
  ...message
}: MessageProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.view}>
      <ScrollView contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
        <Message {...message} />
      </ScrollView>
      {children && <ScreenFooter>{children}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, paddingHorizontal: layout.screenMargin },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  icon: { marginBottom: 10 },
  text: { maxWidth: 360 },
  details: { width: '100%', maxWidth: 420, gap: layout.gap, marginTop: 10 },
});
