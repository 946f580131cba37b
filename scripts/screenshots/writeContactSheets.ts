import type { Browser } from 'playwright-core';

const MAX_SHEET_SIZE = { width: 2560, height: 1900 };
const GAP = 16;
const CAPTION_HEIGHT = 32;

export interface Screenshot {
  stateName: string;
  png: Buffer;
}

function renderFigure({ stateName, png }: Screenshot): string {
  return `<figure><figcaption>${stateName}</figcaption><img src="data:image/png;base64,${png.toString('base64')}"></figure>`;
}

/** Writes `screenshots` in grids, to `<pathPrefix>-1.png`, `<pathPrefix>-2.png` and so on. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  imageSize: { width: number; height: number },
  pathPrefix: string,
): Promise<void> {
  const columnCount = Math.floor(MAX_SHEET_SIZE.width / imageSize.width);
  const imagesPerSheet =
    columnCount * Math.floor(MAX_SHEET_SIZE.height / (imageSize.height + CAPTION_HEIGHT));
  const style = `
    body { display: inline-grid; grid-template-columns: repeat(${columnCount}, ${imageSize.width}px); gap: ${GAP}px; margin: 0; padding: ${GAP}px; background: #c5cde0 }
    figure { margin: 0; font: bold 18px/${CAPTION_HEIGHT}px sans-serif }
    img { display: block; width: 100% }`;
  const page = await browser.newPage();

  for (let sheetIndex = 0; sheetIndex * imagesPerSheet < screenshots.length; sheetIndex += 1) {
    const figures = screenshots
      .slice(sheetIndex * imagesPerSheet, (sheetIndex + 1) * imagesPerSheet)
      .map(renderFigure);
    await page.setContent(`<!doctype html><style>${style}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: `${pathPrefix}-${sheetIndex + 1}.png` });
  }
  await page.close();
}
