import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextStyle, useWindowDimensions, View } from 'react-native';

import { QrCode } from '@/components/QrCode';
import { Text } from '@/components/Text';
import { type DoorSign, getNameSizeRatio } from '@/domain/doorSign';
import { colors } from '@/theme/theme';

interface DoorSignPreviewProps {
  sign: DoorSign;
  /** Up to two further pages show behind the first. */
  pageCount: number;
}

const A4_ASPECT_RATIO = 210 / 297;
const MIN_WIDTH = 150;
const MAX_WIDTH = 300;
/** The height that the header and, in portrait, the summary and the buttons take. */
const RESERVED_HEIGHT = { portrait: 320, landscape: 110 };

/** A miniature of the printed page. It is a picture, so its text ignores the system's font size. */
export const DoorSignPreview = memo(function DoorSignPreview({
  sign,
  pageCount,
}: DoorSignPreviewProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const reservedHeight = RESERVED_HEIGHT[window.width > window.height ? 'landscape' : 'portrait'];
  const widthForHeight = (window.height - reservedHeight) * A4_ASPECT_RATIO;
  const width = Math.max(Math.min(window.width - 120, widthForHeight, MAX_WIDTH), MIN_WIDTH);

  /** `ratio` is the font size as a fraction of the page width. */
  function getTextProps(ratio: number): { allowFontScaling: false; style: TextStyle } {
    const fontSize = width * ratio;
    const style = { flexShrink: 1, fontSize, lineHeight: fontSize * 1.3, letterSpacing: 0 };
    return { allowFontScaling: false, style };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('doorSigns.previewLabel', { name: sign.name })}
      style={{ width, height: width / A4_ASPECT_RATIO }}
    >
      {pageCount > 2 && <View style={[styles.page, styles.thirdPage]} />}
      {pageCount > 1 && <View style={[styles.page, styles.secondPage]} />}
      <View style={[styles.page, { padding: width * 0.06 }]}>
        <View style={[styles.frame, { borderRadius: width * 0.055, padding: width * 0.045 }]}>
          <View style={styles.header}>
            <Text
              variant="title"
              color="ink"
              isCentered
              numberOfLines={3}
              {...getTextProps(getNameSizeRatio(sign.name))}
            >
              {sign.name}
            </Text>
            {sign.building !== null && (
              <Text color="secondaryInk" isCentered numberOfLines={1} {...getTextProps(0.04)}>
                {sign.building}
              </Text>
            )}
          </View>
          <QrCode text={sign.payloadText} size={width * 0.7} />
          <Text color="ink" isCentered {...getTextProps(0.033)}>
            {t('doorSigns.instruction')}
          </Text>
          <View style={[styles.footer, { marginTop: width * 0.05, paddingTop: width * 0.025 }]}>
            <Text variant="title" color="primary" {...getTextProps(0.033)}>
              Raumpult
            </Text>
            <Text color="secondaryInk" numberOfLines={1} {...getTextProps(0.026)}>
              {sign.host}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    inset: 0,
    borderRadius: 8,
    backgroundColor: colors.paper,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  secondPage: { backgroundColor: colors.bodyText, transform: [{ rotate: '3.5deg' }] },
  thirdPage: { backgroundColor: colors.secondaryText, transform: [{ rotate: '-4deg' }] },
  frame: { flex: 1, alignItems: 'center', borderWidth: 1.5, borderColor: colors.primary },
  header: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  footer: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.bodyText,
  },
});
