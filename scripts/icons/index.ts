import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DARK_COLORS } from '@/constants/colors';
import { launchChromium } from '@/dev/chromium/launchChromium';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const IMAGE_SIZE = 1024;

const APP_ICON_SCALE = 0.7;
/** Keeps the corners inside the circle, 66 of 108 dp wide, that every launcher mask shows. */
const ADAPTIVE_ICON_SCALE = 0.44;

const DARK_STYLE = `#shadow { fill: ${DARK_COLORS.shadow} }`;
/** For a luminance mask, in which white is opaque and black is transparent. */
const MONOCHROME_STYLE = `
  #shadow, #page { fill: white }
  #outline, #stripe { stroke: white }
  #corner, #stripe { fill: black }
  #lines { stroke: black }`;

const logoSvg = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');

/** `scale` is the fraction of the image's width that the centred logo takes. */
function drawLogo(scale: number, style = ''): string {
  const offset = (IMAGE_SIZE * (1 - scale)) / 2;
  return `<style>${style}</style>
    <g transform="translate(${offset} ${offset}) scale(${scale})">${logoSvg}</g>`;
}

const CONTENT_BY_FILE_NAME = {
  'icon.png': `<rect width="100%" height="100%" fill="white"/>${drawLogo(APP_ICON_SCALE)}`,
  'adaptive-icon.png': drawLogo(ADAPTIVE_ICON_SCALE),
  'monochrome-icon.png': `<mask id="mask">${drawLogo(ADAPTIVE_ICON_SCALE, MONOCHROME_STYLE)}</mask>
    <rect width="100%" height="100%" mask="url(#mask)"/>`,
  'splash-light.png': drawLogo(1),
  'splash-dark.png': drawLogo(1, DARK_STYLE),
};

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const [fileName, content] of Object.entries(CONTENT_BY_FILE_NAME)) {
      await page.setContent(
        `<body style="margin: 0"><svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${content}</svg>`,
      );
      await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
      console.log(`Wrote assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
