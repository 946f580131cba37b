import { resolveMimeType } from './fileNames/mimeTypes';
import { getFileKind } from './getFileKind';

it.each([
  ['a.pdf', 'application/pdf', 'pdf'],
  ['A.PDF', 'application/force-download', 'pdf'],
  ['a.pdf', 'text/html; charset=UTF-8', 'pdf'],
  ['a.jpg', 'application/octet-stream', 'image'],
  ['a.jfif', 'image/jpeg', 'image'],
  ['a.webp', null, 'image'],
  ['a.csv', 'application/vnd.ms-excel', 'text'],
  ['a.json', 'application/json', 'text'],
  ['a.py', 'text/x-python', 'text'],
  ['a.html', 'text/html', 'text'],
  ['a.svg', 'image/svg+xml', 'text'],
  ['a.zip', 'text/plain', 'other'],
  ['a.docx', null, 'other'],
  ['a.psd', 'image/vnd.adobe.photoshop', 'other'],
  ['pdf', null, 'other'],
])('maps %s served as %s to %s', (fileName, contentType, expectedKind) => {
  expect(getFileKind({ mimeType: resolveMimeType(fileName, contentType) })).toBe(expectedKind);
});
