import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontFamilies, radii } from '@/theme/theme';

import { Text } from './Text';

interface FingerprintProps {
  label: string;
  /** 64 hex digits. */
  fingerprint: string;
}

/** Four rows of eight bytes, for comparing by eye. */
export function Fingerprint({ label, fingerprint }: FingerprintProps): ReactElement {
  const rows = fingerprint.toUpperCase().match(/.{16}/g) ?? [];
  return (
    <View style={styles.card} accessible>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text selectable maxFontSizeMultiplier={1.15} style={styles.digits}>
        {rows.map((row) => row.replace(/(..)(?!$)/g, '$1 ')).join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 14, borderRadius: radii.card, backgroundColor: colors.control },
  digits: { fontFamily: fontFamilies.monospace },
});
