import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScreenFooter } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { type ColorName, colors } from '@/theme/theme';

import { ScanNotice } from './ScanNotice';
import type { RoomScan, ScanState } from './useRoomScan';
import { Viewfinder } from './Viewfinder';

interface CameraOverlayProps {
  scan: RoomScan;
  isTorchOn: boolean;
  onToggleTorch(): void;
  onChooseManually(): void;
}

const MAX_VIEWFINDER_SIZE = 320;
const MIN_SIDE_PANEL_WIDTH = 260;
const VIEWFINDER_COLORS: Partial<Record<ScanState['status'], ColorName>> = {
  opening: 'success',
  rejected: 'error',
  failed: 'error',
};

export function CameraOverlay({
  scan,
  isTorchOn,
  onToggleTorch,
  onChooseManually,
}: CameraOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const viewfinderSize = Math.min(width * 0.7, height * 0.55, MAX_VIEWFINDER_SIZE);
  const sidePanelWidth = Math.max((width - viewfinderSize) / 2 - right, MIN_SIDE_PANEL_WIDTH);

  return (
    <>
      <LinearGradient
        colors={[colors.background, colors.backdrop, colors.backgroundClear]}
        style={[styles.headerScrim, { height: top + 130 }]}
      />
      <Viewfinder size={viewfinderSize} color={VIEWFINDER_COLORS[scan.state.status] ?? 'text'} />
      <View style={[styles.controls, { top, right, bottom, left }]}>
        <ScreenHeader title={t('scanner.title')}>
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={onToggleTorch}
          />
        </ScreenHeader>
        <ScrollView
          style={width > height ? [styles.sidePanel, { width: sidePanelWidth }] : styles.panel}
          alwaysBounceVertical={false}
        >
          <ScreenFooter>
            <ScanNotice scan={scan} />
            <Button
              variant="secondary"
              icon="format-list-bulleted"
              label={t('scanner.chooseManually')}
              onPress={onChooseManually}
            />
          </ScreenFooter>
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headerScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  controls: { position: 'absolute', justifyContent: 'space-between', pointerEvents: 'box-none' },
  panel: { flexGrow: 0, alignSelf: 'center', width: '100%', maxWidth: 480 },
  sidePanel: { flexGrow: 0, alignSelf: 'flex-end' },
});
