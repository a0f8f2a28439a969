import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

export interface FieldScroll {
  recordViewport(event: LayoutChangeEvent): void;
  recordField(name: string, event: LayoutChangeEvent): void;
  revealField(name: string): void;
}

const MARGIN_BELOW_FIELD = 12;

/** Keeps the focused field and its error visible when the keyboard or a banner shrinks the form. */
export function useFieldScroll(
  scrollView: RefObject<ScrollView | null>,
  initialName: string | null,
): FieldScroll {
  const fieldBottoms = useRef(new Map<string, number>());
  const viewportHeight = useRef(0);
  const focusedName = useRef(initialName);

  function scrollToFocusedField(): void {
    const bottom = fieldBottoms.current.get(focusedName.current ?? '');
    if (bottom === undefined) return;
    const y = Math.max(bottom + MARGIN_BELOW_FIELD - viewportHeight.current, 0);
    scrollView.current?.scrollTo({ y, animated: false });
  }

  return {
    recordViewport({ nativeEvent }) {
      viewportHeight.current = nativeEvent.layout.height;
      scrollToFocusedField();
    },
    recordField(name, { nativeEvent }) {
      fieldBottoms.current.set(name, nativeEvent.layout.y + nativeEvent.layout.height);
      if (name === focusedName.current) scrollToFocusedField();
    },
    revealField(name) {
      focusedName.current = name;
      scrollToFocusedField();
    },
  };
}
