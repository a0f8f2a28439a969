import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFontScale } from '@/hooks/useFontScale';
import { layout } from '@/theme/theme';

const MIN_TILE_WIDTH = 100;
const MIN_TABLET_TILE_WIDTH = 140;
const TABLET_WIDTH = 600;
/** A tile's two text lines grow with the font scale; its padding and icon row do not. */
const TILE_TEXT_HEIGHT = 36;
const TILE_FIXED_HEIGHT = 36;

/** "Bildschirm" needs this much in the smallest type. */
const MIN_TOGGLE_WIDTH = 66;
export const ACTION_BAR_MARGIN = 8;
export const ACTION_BAR_PADDING = 9;
export const TOGGLE_GAP = 6;

interface RoomLayout {
  tileColumnCount: number;
  tileWidth: number;
  tileHeight: number;
  toggleWidth: number;
  maxActionBarHeight: number;
}

/** Sizes follow the window and the font scale alone, so that no content can move a tile. */
export function useRoomLayout(): RoomLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const width = Math.min(window.width - insets.left - insets.right, layout.maxGridWidth);

  const gridWidth = width - 2 * layout.screenMargin;
  const isTablet = Math.min(width, window.height) >= TABLET_WIDTH;
  const minTileWidth = (isTablet ? MIN_TABLET_TILE_WIDTH : MIN_TILE_WIDTH) * fontScale;
  const tileColumnCount = Math.max(
    Math.floor((gridWidth + layout.gap) / (minTileWidth + layout.gap)),
    1,
  );

  const barWidth = width - 2 * (ACTION_BAR_MARGIN + ACTION_BAR_PADDING + 1);
  const minToggleWidth = MIN_TOGGLE_WIDTH * Math.min(fontScale, layout.maxBarFontScale);
  const toggleColumnCount =
    [8, 4, 3].find(
      (columnCount) => divideWidth(barWidth, columnCount, TOGGLE_GAP) >= minToggleWidth,
    ) ?? 2;

  return {
    tileColumnCount,
    tileWidth: divideWidth(gridWidth, tileColumnCount, layout.gap),
    tileHeight: Math.ceil(TILE_FIXED_HEIGHT + TILE_TEXT_HEIGHT * fontScale),
    toggleWidth: divideWidth(barWidth, toggleColumnCount, TOGGLE_GAP),
    maxActionBarHeight: window.height * 0.6,
  };
}

/** Rounded down, so that pixel rounding never wraps the last column. */
function divideWidth(width: number, columnCount: number, gap: number): number {
  return Math.floor((2 * (width - (columnCount - 1) * gap)) / columnCount) / 2;
}
