import { unwrapParagraphs } from './unwrapParagraphs';

it.each([
  ['joins wrapped lines', 'free of \n  charge\n', 'free of charge'],
  ['keeps paragraphs apart', 'one\n\n\n\ntwo', 'one\n\ntwo'],
  ['reads CRLF line ends', 'one\r\ntwo\r\n\r\nthree', 'one two\n\nthree'],
  ['gives a heading its own paragraph', 'PREAMBLE\nThe goals', 'PREAMBLE\n\nThe goals'],
  ['drops horizontal rules', '-----\nVersion 1.1\n-----\ntext', 'Version 1.1\n\ntext'],
  ['keeps notices apart', 'Copyright 2020 A\nCopyright © B', 'Copyright 2020 A\nCopyright © B'],
])('%s', (_name, text, expectedText) => {
  expect(unwrapParagraphs(text)).toBe(expectedText);
});
