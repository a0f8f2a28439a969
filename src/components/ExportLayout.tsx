import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '@/theme/theme';

import { ScreenFooter } from './Screen';

interface ExportLayoutProps {
  preview: ReactNode;
  /** Below the preview, or above the actions in landscape. */
  caption: ReactNode;
  /** Messages and buttons. */
  children: ReactNode;
}

/** A preview above its actions, or beside them in landscape. Each part scrolls if it must. */
export function ExportLayout({ preview, caption, children }: ExportLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <ScrollView
        style={styles.fill}
        contentContainerStyle={styles.preview}
        alwaysBounceVertical={false}
      >
        {preview}
        {!isLandscape && caption}
      </ScrollView>
      <ScrollView
        style={isLandscape ? styles.fill : styles.bottomActions}
        contentContainerStyle={styles.actions}
        alwaysBounceVertical={false}
      >
        <ScreenFooter>
          {isLandscape && <View style={styles.sideCaption}>{caption}</View>}
          {children}
        </ScreenFooter>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  preview: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: layout.screenMargin,
    paddingVertical: layout.gap,
  },
  sideCaption: { alignItems: 'center', paddingBottom: layout.gap },
  bottomActions: { flexGrow: 0, maxHeight: '70%' },
  actions: { flexGrow: 1, justifyContent: 'center' },
});
