import { memo, type ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { colors } from '@/theme/theme';

interface QrCodeProps {
  text: string;
  /** Includes the quiet zone. */
  size: number;
  onRef?(svg: Svg | null): void;
}

/** The required four modules for a code of 29 modules; every room code has at least as many. */
const QUIET_ZONE_RATIO = 4 / 29;

export const QrCode = memo(function QrCode({ text, size, onRef }: QrCodeProps): ReactElement {
  return (
    <QRCode
      value={text}
      size={size}
      quietZone={size * QUIET_ZONE_RATIO}
      ecl="M"
      color={colors.ink}
      backgroundColor={colors.paper}
      getRef={onRef}
    />
  );
});
