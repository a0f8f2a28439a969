import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { colors, layout, radii } from '@/theme/theme';

interface BottomSheetProps {
  onDismiss(): void;
  children: ReactNode;
}

const ENTRY_OFFSET = 48;
const DISMISS_DRAG_DISTANCE = 72;

/**
 * Open while it is mounted. Android Back, the backdrop and dragging the handle dismiss it.
 * iOS cannot present a modal while another closes, so successive steps share one BottomSheet.
 */
export function BottomSheet({ onDismiss, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  useEffect(() => slideToRest(offset), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.setValue(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      slideToRest(offset);
      if (translationY > DISMISS_DRAG_DISTANCE) onDismiss();
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView
        style={[styles.root, { paddingTop: insets.top + 24, paddingBottom: insets.bottom + 8 }]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <Animated.View
          style={[styles.sheet, { transform: [{ translateY: offset }] }]}
          onAccessibilityEscape={onDismiss}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.handleArea} collapsable={false}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            {children}
          </ScrollView>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

function slideToRest(offset: Animated.Value): void {
  Animated.timing(offset, { toValue: 0, duration: 180, useNativeDriver: true }).start();
}

const styles = StyleSheet.create({
  root: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: layout.gap,
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.raisedSurface,
  },
  handleArea: { height: 24, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.inputBorder },
  content: { gap: layout.gap, padding: layout.screenMargin, paddingTop: 0 },
});
