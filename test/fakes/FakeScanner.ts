import { useEffect } from 'react';

import type { CameraPermission, Scanner, ScannerCameraProps } from '@/lib/device/scanner';

export class FakeScanner implements Scanner {
  permission: CameraPermission = 'granted';
  /** What the user answers while the permission is undetermined; a pending promise keeps the prompt open. */
  promptAnswer: CameraPermission | Promise<CameraPermission> = 'granted';
  /** Null while no camera is mounted. */
  cameraProps: ScannerCameraProps | null = null;

  getPermission = async () => this.permission;
  openSettings = jest.fn(async () => {});
  requestPermission = jest.fn(async () => {
    if (this.permission === 'undetermined') this.permission = await this.promptAnswer;
    return this.permission;
  });

  Camera = createCamera((props) => (this.cameraProps = props));
}

function createCamera(onPropsChange: (props: ScannerCameraProps | null) => void) {
  return function FakeCamera(props: ScannerCameraProps) {
    useEffect(() => {
      onPropsChange(props);
      return () => onPropsChange(null);
    }, [props]);
    return null;
  };
}
