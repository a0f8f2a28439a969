import { Camera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface ScannerCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  onFailure(): void;
}

export interface Scanner {
  getPermission(): Promise<CameraPermission>;
  /** Resolves without a prompt if the system no longer asks. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent, and holds the camera for as long as it is mounted. */
  Camera: ComponentType<ScannerCameraProps>;
}

function DeviceCamera({ isTorchOn, onScan, onFailure }: ScannerCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      enableTorch={isTorchOn}
      // On Android `data` is ML Kit's display value, which may omit parts or be null.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data ?? '')}
      onMountError={onFailure}
    />
  );
}

export const deviceScanner: Scanner = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  openSettings,
  Camera: DeviceCamera,
};
