import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ApiError, ApiErrorKind } from '@/domain/apiResult';
import type { Action } from '@/domain/command';
import type { LockKind, PowerAction } from '@/domain/computer';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const LOCK_ICONS: Record<LockKind, { on: IconName; off: IconName }> = {
  internet: { on: 'web-off', off: 'web' },
  webFilter: { on: 'filter', off: 'filter-outline' },
  intranet: { on: 'server-network-off', off: 'server-network' },
  printer: { on: 'printer-off', off: 'printer-outline' },
  screen: { on: 'monitor-lock', off: 'monitor' },
  input: { on: 'keyboard-off-outline', off: 'keyboard-outline' },
  usb: { on: 'usb-flash-drive', off: 'usb-flash-drive-outline' },
};

export const POWER_ICONS: Record<PowerAction, IconName> = {
  wake: 'weather-sunny',
  logoff: 'logout',
  restart: 'restart',
  shutdown: 'power',
};

export function getActionIcon(action: Action): IconName {
  if (action.type === 'power') return POWER_ICONS[action.power];
  return LOCK_ICONS[action.lock][action.enabled ? 'on' : 'off'];
}

const ERROR_ICONS: Partial<Record<ApiErrorKind, IconName>> = {
  offline: 'wifi-off',
  invalidCredentials: 'account-key-outline',
  missingSecret: 'account-key-outline',
  forbidden: 'account-cancel-outline',
  maintenanceExpired: 'file-clock-outline',
  unsupportedInterface: 'update',
  untrustedCertificate: 'shield-alert-outline',
  changedCertificate: 'shield-alert-outline',
  roomNotFound: 'map-marker-question-outline',
};

export function getErrorIcon({ kind }: ApiError): IconName {
  return ERROR_ICONS[kind] ?? 'cloud-alert-outline';
}
