import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Pdf, { type PdfProps } from 'react-native-pdf';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

const URI = 'file:///cache/vault-temp/1.pdf';

function renderPdfView() {
  const callbacks = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<PdfView uri={URI} backgroundColor="#FFFFFF" {...callbacks} />);
  return { ...callbacks, libraryProps: screen.UNSAFE_getByType(Pdf).props as PdfProps };
}

it('opens the file without a cached copy', () => {
  expect(renderPdfView().libraryProps.source).toEqual({ uri: URI });
});

it('handles no link', () => {
  expect(renderPdfView().libraryProps.onPressLink).toBeUndefined();
});

it('takes the long press from the library on iOS alone', () => {
  renderPdfView();

  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  expect(gesture.config.enabled).toBe(Platform.OS === 'ios');
});

it('reports the first page when the document loads', () => {
  const { libraryProps, onPageChange } = renderPdfView();

  libraryProps.onLoadComplete?.(12, '/cache/vault-temp/1.pdf', { width: 595, height: 842 });

  expect(onPageChange).toHaveBeenCalledWith(1, 12);
});

it('reports a scroll to another page', () => {
  const { libraryProps, onPageChange } = renderPdfView();

  libraryProps.onPageChanged?.(3, 12);

  expect(onPageChange).toHaveBeenCalledWith(3, 12);
});

it("reports a failure without the library's message, which contains the path", () => {
  const { libraryProps, onError } = renderPdfView();

  libraryProps.onError?.(new Error('Load pdf failed. path=/cache/vault-temp/1.pdf'));

  expect(onError).toHaveBeenCalledWith();
});
