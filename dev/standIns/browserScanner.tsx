import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { QrCode } from '@/components/QrCode';
import { Text } from '@/components/Text';
import type { Scanner, ScannerCameraProps } from '@/lib/device/scanner';
import { colors } from '@/theme/theme';

import { CodePickerSheet } from './CodePickerSheet';
import { standInControls } from './standInControls';

const WALL_COLORS = ['#3B4557', '#1A2030'] as const;
const LIT_WALL_COLORS = ['#8D93A0', '#454D60'] as const;

/** Draws a sign on a wall. A click on the sign chooses the code that the camera reads. */
function BrowserCamera({ isTorchOn, onScan, onFailure }: ScannerCameraProps): ReactElement {
  const { i18n } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [isPicking, setIsPicking] = useState(false);

  useEffect(() => {
    if (standInControls.isCameraFailing) onFailure();
    standInControls.scanCode = onScan;
    return () => {
      standInControls.scanCode = null;
    };
  }, [onFailure, onScan]);

  return (
    <LinearGradient colors={isTorchOn ? LIT_WALL_COLORS : WALL_COLORS} style={styles.wall}>
      <Pressable role="button" style={styles.sign} onPress={() => setIsPicking(true)}>
        <QrCode
          text="The browser preview has no camera. Click to choose a code."
          size={Math.min(width * 0.46, height * 0.34, 210)}
        />
        <Text variant="smallStrong" color="ink" isCentered style={styles.caption}>
          {i18n.language === 'de' ? 'Zum Scannen klicken' : 'Click to scan'}
        </Text>
      </Pressable>
      {isPicking && (
        <CodePickerSheet
          onDismiss={() => setIsPicking(false)}
          onPick={(text) => {
            setIsPicking(false);
            onScan(text);
          }}
        />
      )}
    </LinearGradient>
  );
}

/** In a browser, expo-camera would download its decoder from a CDN. */
export const browserScanner: Scanner = {
  getPermission: async () => standInControls.cameraPermission,
  requestPermission: async () => standInControls.cameraPermission,
  async openSettings() {
    standInControls.cameraPermission = 'granted';
  },
  Camera: BrowserCamera,
};

const styles = StyleSheet.create({
  wall: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  sign: {
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.paper,
    boxShadow: `0 10px 30px ${colors.shadow}`,
    transform: [{ rotate: '-3deg' }],
  },
  caption: { marginTop: -8, paddingBottom: 10 },
});
