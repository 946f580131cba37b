import type { Frame, Page } from '@playwright/test';

export const PAGE_URL = 'https://page.test/';
export const FRAME_URL = 'https://frame.test/';
export const CROSS_ORIGIN_FRAME_HTML = `<iframe src="${FRAME_URL}"></iframe>`;

/** Opens `html` at `PAGE_URL`. Every other URL is an empty page. */
export async function openHtml(
  page: Page,
  html: string,
  headers: Record<string, string> = {},
): Promise<void> {
  await page.route('**/*', (route) => {
    const body = `<!doctype html><body>${route.request().url() === PAGE_URL ? html : ''}`;
    return route.fulfill({ contentType: 'text/html; charset=utf-8', headers, body });
  });
  await page.goto(PAGE_URL);
}

/** Returns the main frame if `page` has no other. */
export function getInnermostFrame(page: Page): Frame {
  return page.frames().at(-1) ?? page.mainFrame();
}
