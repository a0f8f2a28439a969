import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="smallStrong" color="secondaryText" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingTop: 14,
    paddingBottom: 2,
    paddingHorizontal: 4,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
