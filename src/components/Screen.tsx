import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout } from '@/theme/theme';

import { Bar } from './Bar';
import { Glow } from './Glow';

interface ScreenProps {
  hasGlow?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

/** Keeps its content clear of the system bars and the keyboard, and bounds its width. */
export function Screen({
  hasGlow = false,
  maxWidth = layout.maxContentWidth,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <View style={styles.screen}>
      {hasGlow && <Glow />}
      {/* Edge-to-edge Android no longer resizes the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.safeArea, margins]}>
        <View style={[styles.content, { maxWidth }]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The buttons at the bottom of a screen. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <Bar style={styles.footer}>{children}</Bar>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  safeArea: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
  footer: { gap: 10, paddingHorizontal: layout.screenMargin, paddingVertical: 12 },
});
