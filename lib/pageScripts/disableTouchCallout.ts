import { addWindowListener } from './common/listeners';

/** Removes iOS's long-press menu, whose Save Image and Share write outside the vault. */
export function disableTouchCallout(): void {
  // A Content Security Policy can refuse a <style> element, but not a constructed sheet.
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('* { -webkit-touch-callout: none !important; }');

  function adoptSheet(): void {
    if (document.adoptedStyleSheets.includes(sheet)) return;
    document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
  }

  adoptSheet();
  // A page that assigns its own list drops the sheet.
  addWindowListener('pointerdown', adoptSheet);
}
