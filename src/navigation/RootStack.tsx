import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { useStores } from '@/hooks/useAppContext';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { ActivityLogScreen } from '@/screens/activityLog/ActivityLogScreen';
import { ConnectionEditorScreen } from '@/screens/connectionEditor/ConnectionEditorScreen';
import { ConnectionsScreen } from '@/screens/connections/ConnectionsScreen';
import { DoorSignsScreen } from '@/screens/doorSigns/DoorSignsScreen';
import { RoomCodeScreen } from '@/screens/roomCode/RoomCodeScreen';
import { RoomControlScreen } from '@/screens/roomControl/RoomControlScreen';
import { RoomPickerScreen } from '@/screens/roomPicker/RoomPickerScreen';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { navigationTheme } from '@/theme/theme';

import { createConnectionStack, type RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootStack(): ReactElement {
  const { connections } = useStores();
  const isMotionReduced = useIsMotionReduced();
  const [initialState] = useState(() => {
    const defaultConnection = connections.getState().connections.find(({ isDefault }) => isDefault);
    return defaultConnection && createConnectionStack({ connectionId: defaultConnection.id });
  });

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Connections" component={ConnectionsScreen} />
        <Stack.Screen name="ConnectionEditor" component={ConnectionEditorScreen} />
        <Stack.Screen name="RoomPicker" component={RoomPickerScreen} />
        <Stack.Screen name="RoomControl" component={RoomControlScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="RoomCode" component={RoomCodeScreen} />
        <Stack.Screen name="DoorSigns" component={DoorSignsScreen} />
        <Stack.Screen name="ActivityLog" component={ActivityLogScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
