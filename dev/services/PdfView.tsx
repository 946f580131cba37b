import { useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewProps } from '@/lib/vault/vaultServices';

import { PDFJS_PATH } from '../engineProtocol';
import { ENGINE_URL } from './engine';

const CANVAS_WIDTH = 1050;

async function* renderPages(uri: string) {
  const pdfjs: typeof import('pdfjs-dist') = await import(
    /* @metro-ignore */ `${ENGINE_URL}${PDFJS_PATH}/pdf.min.mjs`
  );
  pdfjs.GlobalWorkerOptions.workerSrc = `${ENGINE_URL}${PDFJS_PATH}/pdf.worker.min.mjs`;
  const loadingTask = pdfjs.getDocument({ url: uri, isEvalSupported: false });
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({
        scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width,
      });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
      yield { canvas, pageNumber, pageCount: pdf.numPages };
    }
  } finally {
    await loadingTask.destroy();
  }
}

/** Shows one page at a time, drawn by pdf.js. */
export function PdfView({ uri, backgroundColor, onPageChange, onError }: PdfViewProps) {
  const elementRef = useRef<HTMLDivElement>(null);
  const reportPage = useEffectEvent(onPageChange);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const element = elementRef.current;
    let isCancelled = false;

    async function appendPages() {
      for await (const { canvas, pageNumber, pageCount } of renderPages(uri)) {
        if (isCancelled) return;
        element?.append(canvas);
        if (pageNumber === 1) reportPage(pageNumber, pageCount);
      }
    }

    appendPages().catch(() => {
      if (!isCancelled) reportError();
    });
    return () => {
      isCancelled = true;
      element?.replaceChildren();
    };
  }, [uri]);

  return (
    <div
      ref={elementRef}
      className="pdf-view"
      style={{ backgroundColor }}
      onScroll={({ currentTarget: { scrollTop, clientHeight, childElementCount } }) =>
        onPageChange(Math.round(scrollTop / clientHeight) + 1, childElementCount)
      }
    />
  );
}
