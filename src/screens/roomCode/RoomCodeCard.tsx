import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QrCode } from '@/components/QrCode';
import { Text } from '@/components/Text';
import type { DoorSign } from '@/domain/doorSign';
import { colors, radii } from '@/theme/theme';

const MIN_WIDTH = 200;
const MAX_WIDTH = 340;
/** The height that the header, the captions and, in portrait, the buttons take. */
const RESERVED_HEIGHT = { portrait: 345, landscape: 165 };

export function RoomCodeCard({ sign }: { sign: DoorSign }): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const reservedHeight = RESERVED_HEIGHT[window.width > window.height ? 'landscape' : 'portrait'];
  const availableWidth = Math.min(window.width - 64, window.height - reservedHeight, MAX_WIDTH);
  const width = Math.max(availableWidth, MIN_WIDTH);

  return (
    <View style={[styles.card, { width }]}>
      <View accessible role="img" aria-label={t('roomCode.imageLabel', { name: sign.name })}>
        <QrCode text={sign.payloadText} size={width} />
      </View>
      <View style={styles.captions}>
        <Text variant={sign.name.length > 32 ? 'heading' : 'title'} color="ink" isCentered>
          {sign.name}
        </Text>
        {sign.building !== null && (
          <Text variant="caption" color="secondaryInk" isCentered>
            {sign.building}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.paper },
  captions: { gap: 2, marginTop: -4, paddingHorizontal: 14, paddingBottom: 22 },
});
