import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ApiError } from '@/domain/apiResult';
import type { Room } from '@/domain/room';
import type { RoomReference } from '@/domain/roomQrPayload';

export type RouteParams = {
  Connections: undefined;
  /** `scannedRoom` comes from a code whose server is not saved yet. */
  ConnectionEditor: { connectionId?: string; scannedRoom?: RoomReference };
  /** `scanError` says why a scanned room did not open. */
  RoomPicker: { connectionId: string; scanError?: ApiError };
  RoomControl: { connectionId: string; room: Room };
  RoomCode: { connectionId: string; room: Room };
  DoorSigns: { connectionId: string };
  /** `connectionId` is the active connection, if there is one. */
  Scanner: { connectionId?: string };
  ActivityLog: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useRootNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}

interface StackState {
  index: number;
  routes: { name: keyof RouteParams; params?: object }[];
}

/** The stack for `navigation.reset`: Connections, a connection's rooms, and optionally one room. */
export function createConnectionStack(params: RouteParams['RoomPicker'], room?: Room): StackState {
  const routes: StackState['routes'] = [{ name: 'Connections' }, { name: 'RoomPicker', params }];
  if (room)
    routes.push({ name: 'RoomControl', params: { connectionId: params.connectionId, room } });
  return { index: routes.length - 1, routes };
}
