import { type ReactElement, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { QrCode } from '@/components/QrCode';

const PNG_SIZE_PIXELS = 1024;
export const RENDER_TIMEOUT_MS = 5000;

interface PngRenderer {
  /** Invisible, but `renderPng` works only while it is mounted. */
  sourceView: ReactElement;
  /** Returns the code as a base64 PNG of at least PNG_SIZE_PIXELS a side. */
  renderPng(): Promise<string>;
}

/**
 * Android's toDataURL takes a size in pixels and scales the drawing to it. That of iOS takes
 * points and does not scale, so the source is a second view that has the PNG's size already.
 */
export function usePngRenderer(text: string): PngRenderer {
  const [svg, setSvg] = useState<Svg | null>(null);
  const viewSize = Math.ceil(PNG_SIZE_PIXELS / PixelRatio.get());
  const outputSize = Platform.OS === 'ios' ? viewSize : PNG_SIZE_PIXELS;

  return {
    sourceView: (
      <View style={styles.clip} aria-hidden>
        <View style={{ width: viewSize, height: viewSize }}>
          <QrCode text={text} size={viewSize} onRef={setSvg} />
        </View>
      </View>
    ),

    renderPng() {
      let timer: ReturnType<typeof setTimeout>;
      return new Promise<string>((resolve, reject) => {
        // On iOS, toDataURL reports a failure by calling back without data, or not at all.
        timer = setTimeout(
          () => reject(new Error(`toDataURL did not call back within ${RENDER_TIMEOUT_MS} ms`)),
          RENDER_TIMEOUT_MS,
        );
        svg?.toDataURL(
          (base64) => (base64 ? resolve(base64) : reject(new Error('toDataURL returned no data'))),
          { width: outputSize, height: outputSize },
        );
      }).finally(() => clearTimeout(timer));
    },
  };
}

const styles = StyleSheet.create({
  // Android exports only a view that it has drawn, so one point stays on screen, almost transparent.
  clip: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.01 },
});
