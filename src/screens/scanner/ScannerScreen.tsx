import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/hooks/useAppContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import type { ScreenProps } from '@/navigation/routes';
import { colors } from '@/theme/theme';

import { CameraOverlay } from './CameraOverlay';
import { ScanSheet } from './ScanSheet';
import { useCameraPermission } from './useCameraPermission';
import { useRoomScan } from './useRoomScan';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const isVisible = useIsScreenVisible();
  const permission = useCameraPermission(isVisible);
  const scan = useRoomScan(route.params.connectionId);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (permission === 'granted' && !hasCameraFailed) {
    return (
      <View style={styles.cameraScreen}>
        {isVisible && (
          <scanner.Camera
            isTorchOn={isTorchOn}
            onScan={scan.handleScan}
            onFailure={() => setHasCameraFailed(true)}
          />
        )}
        <CameraOverlay
          scan={scan}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onChooseManually={navigation.goBack}
        />
        <ScanSheet scan={scan} />
      </View>
    );
  }

  const cameraStatus = permission === 'granted' ? 'failed' : permission;
  return (
    <Screen hasGlow>
      <ScreenHeader title={t('scanner.title')} />
      {cameraStatus !== null && (
        <MessageView
          icon={cameraStatus === 'undetermined' ? 'camera-outline' : 'camera-off-outline'}
          tone={cameraStatus === 'failed' ? 'error' : 'primary'}
          title={t(`scanner.camera.${cameraStatus}.title`)}
          message={t(`scanner.camera.${cameraStatus}.message`)}
        >
          {cameraStatus === 'denied' && (
            <Button label={t('scanner.openSettings')} onPress={() => scanner.openSettings()} />
          )}
          {cameraStatus === 'failed' && (
            <Button label={t('common.retry')} onPress={() => setHasCameraFailed(false)} />
          )}
          <Button
            variant="secondary"
            label={t('scanner.chooseManually')}
            onPress={navigation.goBack}
          />
        </MessageView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cameraScreen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
