import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { SheetHeader } from '@/components/SheetHeader';
import { formatRoomQrPayload } from '@/domain/roomQrPayload';
import type { ServerAddress } from '@/domain/serverAddress';
import { useConnections } from '@/hooks/useAppContext';
import { colors, radii, typography } from '@/theme/theme';

import { HTTPS_PORT } from '../fakeServer/ports';

interface CodePickerSheetProps {
  onPick(text: string): void;
  onDismiss(): void;
}

/** Returns texts by label. "lab-104" is a room of the fake server. */
function createSampleCodes(address: ServerAddress): Record<string, string> {
  const formatCode = (codeAddress: ServerAddress, serverRoomId: string): string =>
    formatRoomQrPayload(codeAddress, { serverRoomId, name: serverRoomId }) ?? '';
  return {
    'Computer Lab 104': formatCode(address, 'lab-104'),
    'A room that no longer exists': formatCode(address, 'removed-room'),
    'A room on another server': formatCode({ host: 'other.school.example', port: null }, 'lab-104'),
    'A code from a newer app': '{"t":"room","v":2}',
    'A Wi-Fi code': 'WIFI:T:nopass;S:School;;',
  };
}

export function CodePickerSheet({ onPick, onDismiss }: CodePickerSheetProps): ReactElement {
  const [text, setText] = useState('');
  const address = useConnections()[0] ?? { host: 'localhost', port: HTTPS_PORT };

  return (
    <BottomSheet onDismiss={onDismiss}>
      <SheetHeader title="Preview camera" subtitle="Pick a code, or paste its text." />
      {Object.entries(createSampleCodes(address)).map(([label, codeText]) => (
        <ListCard
          key={label}
          surface="sheet"
          icon="qrcode"
          title={label}
          onPress={() => onPick(codeText)}
        />
      ))}
      <TextInput
        aria-label="Code text"
        placeholder="Code text"
        placeholderTextColor={colors.secondaryText}
        style={styles.input}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onPick(text)}
      />
      <Button label="Scan this text" disabled={text === ''} onPress={() => onPick(text)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    padding: 14,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    color: colors.text,
  },
});
