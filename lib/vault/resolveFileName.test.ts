import * as fc from 'fast-check';

import { MAX_FILE_NAME_BYTES } from './fileNames/fileName';
import { resolveFileName } from './resolveFileName';

function resolveHeader(contentDisposition: string, mimeType = 'application/pdf'): string {
  return resolveFileName({ url: 'https://files.test/get.php', contentDisposition, mimeType });
}

describe('a name in Content-Disposition', () => {
  it.each([
    ['attachment; filename="report.pdf"', 'report.pdf'],
    ['inline; filename="a.b.pdf"', 'a.b.pdf'],
    ['attachment; filename="a;b, c.pdf"; size=12', 'a;b, c.pdf'],
    [`attachment; filename="resume.pdf"; filename*=UTF-8''r%C3%A9sum%C3%A9.pdf`, 'résumé.pdf'],
    [`attachment; filename*=utf-8'fr'r%C3%A9sum%C3%A9.pdf; filename="resume.pdf"`, 'résumé.pdf'],
    [`attachment; filename*=ISO-8859-1''r%E9sum%E9.pdf`, 'résumé.pdf'],
    [`attachment; filename*=UTF-8''100%2520.pdf`, '100%20.pdf'],
    ['attachment; filename="résumé.pdf"', 'résumé.pdf'],
    ['attachment; filename="50% off.pdf"', '50% off.pdf'],
  ])('is read from %s', (header, expected) => {
    expect(resolveHeader(header)).toBe(expected);
  });

  it.each([
    ['ATTACHMENT;FileName = report.pdf;', 'report.pdf'],
    ['attachment; filename=My Report (1).pdf', 'My Report (1).pdf'],
    ['filename=report.pdf', 'report.pdf'],
    ['attachment filename="report.pdf"', 'report.pdf'],
    ['attachment; filename="report.pdf', 'report.pdf'],
    [`attachment; filename='report.pdf'`, 'report.pdf'],
    ['attachment; filename=report.pdf, attachment; filename=report.pdf', 'report.pdf'],
    [`attachment; filename*="UTF-8''r%C3%A9sum%C3%A9.pdf"`, 'résumé.pdf'],
    [`attachment; filename*=UTF-8''%E9.pdf; filename=fallback.pdf`, 'fallback.pdf'],
    ['attachment; filename="r%C3%A9sum%C3%A9.pdf"', 'résumé.pdf'],
    [`attachment; filename="${Buffer.from('报告.pdf').toString('latin1')}"`, '报告.pdf'],
    ['attachment; filename="报告.pdf"', '报告.pdf'],
    ['attachment; filename="=?UTF-8?B?csOpc3Vtw6kucGRm?="', 'résumé.pdf'],
    ['attachment; filename="=?utf-8?Q?mon_r=C3=A9?= =?utf-8?Q?sum=C3=A9.pdf?="', 'mon résumé.pdf'],
    ['attachment; filename="=?ISO-8859-1?Q?r=E9sum=E9.pdf?="', 'résumé.pdf'],
    ['attachment; filename=""', 'get.pdf'],
  ])('is read from the malformed %s', (header, expected) => {
    expect(resolveHeader(header)).toBe(expected);
  });

  it.each([
    ['attachment; filename="../x.txt"', 'x.txt'],
    ['attachment; filename="C:\\reports\\x.txt"', 'x.txt'],
    [`attachment; filename*=UTF-8''photo%E2%80%AEgnp.apk`, 'photognp.apk'],
    [`attachment; filename*=UTF-8''a%0D%0Ab.txt`, 'a b.txt'],
    ['attachment; filename="Call 10:30 \\"A\\".txt"', 'Call 10-30 -A-.txt'],
    ['attachment; filename=" .hidden.txt. "', 'hidden.txt'],
  ])('is made safe in %s', (header, expected) => {
    expect(resolveHeader(header, 'application/octet-stream')).toBe(expected);
  });

  it('is shortened by whole characters, and keeps its extension', () => {
    const name = resolveHeader(`attachment; filename="${'😀'.repeat(500)}.pdf"`);

    expect(name).toBe(`${'😀'.repeat(59)}.pdf`);
  });
});

describe('a name in the URL', () => {
  it.each([
    ['/media?id=1', 'image/jpeg', 'media.jpg'],
    ['/docs/My%20Notes.txt?token=1', 'text/plain; charset=utf-8', 'My Notes.txt'],
    ['/backup.tar.gz', 'application/octet-stream', 'backup.tar.gz'],
    ['/get.php?id=7', 'application/pdf', 'get.pdf'],
    ['/Export.ASPX', 'TEXT/CSV', 'Export.csv'],
    ['/', 'application/pdf', 'download.pdf'],
    ['/', null, 'download'],
    ['/invoices/42/#top', 'application/pdf', '42.pdf'],
    ['/pdf/2301.12345v2', 'application/pdf', '2301.12345v2.pdf'],
    ['/cv/jane.doe', 'application/pdf', 'jane.doe.pdf'],
    ['/report.pdf;jsessionid=0A1B2C', 'application/pdf', 'report.pdf'],
    ['/package.whl', 'application/zip', 'package.whl'],
    ['/episode', 'audio/mpeg', 'episode.mp3'],
    ['/page.html', 'text/html', 'page.html'],
    ['/o/users%2F1%2Fphoto.png', 'image/png', 'photo.png'],
    ['/100%.txt', 'text/plain', '100%.txt'],
  ])('%s of type %s gives %s', (path, mimeType, expected) => {
    const url = `https://files.test${path}`;

    expect(resolveFileName({ url, contentDisposition: 'attachment', mimeType })).toBe(expected);
  });

  it.each(['data:text/plain,secret', 'blob:https://files.test/1', ''])(
    'is not taken from "%s"',
    (url) => {
      const name = resolveFileName({ url, contentDisposition: null, mimeType: 'text/plain' });

      expect(name).toBe('download.txt');
    },
  );
});

it('returns a short, visible name without a path for any response', () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 300, size: 'max' }));
  const prefixes = fc.constantFrom(
    '',
    'filename=',
    'filename="',
    `filename*=UTF-8''`,
    'filename==?utf-8?b?',
  );

  fc.assert(
    fc.property(prefixes, texts, texts, texts, (prefix, value, path, mimeType) => {
      const url = `https://files.test/${path}`;
      const name = resolveFileName({ url, contentDisposition: prefix + value, mimeType });

      expect(name).toMatch(/^[^.\s]/);
      expect(name).not.toMatch(/[/\\\p{Cc}\p{Bidi_Control}]/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(MAX_FILE_NAME_BYTES);
    }),
    { seed: 5, numRuns: 300 },
  );
});
