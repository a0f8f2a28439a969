import type { CameraPermission } from '@/lib/device/scanner';

/** What left the app. `uri` is an object URL, whose content `fetch` returns. */
export interface StandInOutput {
  kind: 'mail' | 'share' | 'print';
  fileName: string;
  uri: string;
  subject?: string;
}

/** Scripts and the browser console steer the stand-ins through `globalThis.standIns`. */
export interface StandInControls {
  /** Read when the scanner opens. `undetermined` stays so, as while the system's prompt is open. */
  cameraPermission: CameraPermission;
  /** Read when the camera mounts. */
  isCameraFailing: boolean;
  hasMailAccount: boolean;
  /** Makes mailing, sharing and printing reject. */
  isExportFailing: boolean;
  /** Set while the camera is mounted; holds a code with `text` in front of it. */
  scanCode: ((text: string) => void) | null;
  outputs: StandInOutput[];
}

declare global {
  var standIns: StandInControls;
}

export const standInControls: StandInControls = {
  cameraPermission: 'granted',
  isCameraFailing: false,
  hasMailAccount: true,
  isExportFailing: false,
  scanCode: null,
  outputs: [],
};

globalThis.standIns = standInControls;
