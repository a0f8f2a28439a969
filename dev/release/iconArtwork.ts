/** The icon: four computer tiles of a room, one of them locked. All units are 1/1024 of the image. */
export const CANVAS_SIZE = 1024;

const TILE_SIZE = 300;
const TILE_GAP = 32;
const TILE_RADIUS = 78;

interface Tile {
  column: 0 | 1;
  row: 0 | 1;
  fill: string;
  glyphColor: string;
  drawGlyph: (color: string) => string;
}

// Glyphs are drawn around the origin.
function drawMonitor(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-width="22" stroke-linecap="round">
    <rect x="-78" y="-68" width="156" height="104" rx="18"/>
    <path d="M0 38V70M-36 72H36"/>
  </g>`;
}

function drawPadlock(color: string): string {
  return `<path d="M-41 -14V-42a41 41 0 0 1 82 0V-14" fill="none" stroke="${color}" stroke-width="24"/>
    <path fill="${color}" fill-rule="evenodd" d="M-50 -22H50a24 24 0 0 1 24 24V64a24 24 0 0 1 -24 24
      H-50a24 24 0 0 1 -24 -24V2a24 24 0 0 1 24 -24ZM-11 18V48a11 11 0 0 0 22 0V18a11 11 0 0 0 -22 0Z"/>`;
}

function drawPowerSymbol(color: string): string {
  return `<path d="M-44 -48a70 70 0 1 0 88 0M0 -78V-2" fill="none" stroke="${color}"
    stroke-width="24" stroke-linecap="round"/>`;
}

const TILES: Tile[] = [
  { column: 0, row: 0, fill: 'url(#navy)', glyphColor: '#BFDBFE', drawGlyph: drawMonitor },
  { column: 1, row: 0, fill: 'url(#amber)', glyphColor: '#1A1300', drawGlyph: drawPadlock },
  { column: 0, row: 1, fill: 'url(#blue)', glyphColor: '#F8FAFC', drawGlyph: drawPowerSymbol },
  { column: 1, row: 1, fill: 'url(#navy)', glyphColor: '#BFDBFE', drawGlyph: drawMonitor },
];

function defineGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient>`;
}

function drawTile({ column, row, fill, glyphColor, drawGlyph }: Tile): string {
  const x = (column - 0.5) * (TILE_SIZE + TILE_GAP);
  const y = (row - 0.5) * (TILE_SIZE + TILE_GAP);
  return `<g transform="translate(${x} ${y})">
    <rect x="${-TILE_SIZE / 2}" y="${-TILE_SIZE / 2}" width="${TILE_SIZE}" height="${TILE_SIZE}"
      rx="${TILE_RADIUS}" fill="${fill}"/>
    ${drawGlyph(glyphColor)}
  </g>`;
}

function drawTileGrid(tiles: Tile[], scale: number): string {
  const center = CANVAS_SIZE / 2;
  return `<g transform="translate(${center} ${center}) scale(${scale})">
    ${tiles.map(drawTile).join('')}
  </g>`;
}

export function drawBackground(): string {
  return `<radialGradient id="glow" cx="0.85" cy="0" r="1.05">
      <stop stop-color="#1C4AED" stop-opacity="0.62"/>
      <stop offset="0.5" stop-color="#1C4AED" stop-opacity="0.16"/>
      <stop offset="1" stop-color="#1C4AED" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="#05070D"/>
    <rect width="100%" height="100%" fill="url(#glow)"/>`;
}

export function drawLogo(scale: number): string {
  return [
    defineGradient('navy', '#27375F', '#1B2747'),
    defineGradient('amber', '#FCD34D', '#FBBF24'),
    defineGradient('blue', '#3563FF', '#1C4AED'),
    drawTileGrid(TILES, scale),
  ].join('');
}

/** Android tints the alpha channel, so the glyphs are cut out of the tiles. */
export function drawMonochromeLogo(scale: number): string {
  const maskTiles = TILES.map((tile) => ({ ...tile, fill: '#FFFFFF', glyphColor: '#000000' }));
  return `<mask id="logo">${drawTileGrid(maskTiles, scale)}</mask>
    <rect width="100%" height="100%" fill="#FFFFFF" mask="url(#logo)"/>`;
}
