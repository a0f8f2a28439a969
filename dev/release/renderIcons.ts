import { join } from 'node:path';

import { launchChromium } from '../launchChromium';
import { CANVAS_SIZE, drawBackground, drawLogo, drawMonochromeLogo } from './iconArtwork';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/images');

/** Keeps the logo within an adaptive icon's safe zone, a circle of 66 dp in 108 dp. */
const ADAPTIVE_SCALE = 0.7;

const IMAGES = {
  'icon.png': drawBackground() + drawLogo(1.14),
  'adaptive-icon-background.png': drawBackground(),
  'adaptive-icon-foreground.png': drawLogo(ADAPTIVE_SCALE),
  'adaptive-icon-monochrome.png': drawMonochromeLogo(ADAPTIVE_SCALE),
  // Android clips the splash image to a circle.
  'splash-icon.png': drawLogo(1.1),
};

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
    for (const [fileName, artwork] of Object.entries(IMAGES)) {
      await page.setContent(
        `<body style="margin: 0"><svg width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${artwork}</svg>`,
      );
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
      console.log(`Wrote assets/images/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
