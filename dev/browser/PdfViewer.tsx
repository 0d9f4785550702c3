import type * as Pdfjs from "pdfjs-dist";
import { useEffect, useRef, useState } from "react";
import { cardShadow } from "@/constants/theme";
import { useDevice } from "@/context/DeviceContext";
import type { PdfViewerProps } from "@/lib/device/views";
import { PDFJS_ENDPOINT } from "../server/endpoints";

const RENDER_SCALE = 2;

/** Metro cannot bundle pdf.js, so the browser loads it as a module from the preview's server. */
async function loadPdf(data: Uint8Array): Promise<Pdfjs.PDFDocumentProxy> {
  const moduleUrl = `${PDFJS_ENDPOINT}/build/pdf.min.mjs`;
  const pdfjs: typeof Pdfjs = await import(/* @metro-ignore */ moduleUrl);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_ENDPOINT}/build/pdf.worker.min.mjs`;
  return pdfjs.getDocument({ data, standardFontDataUrl: `${PDFJS_ENDPOINT}/standard_fonts/` })
    .promise;
}

/** Renders its page when it first scrolls into view. */
function PageCanvas({ page }: { page: Pdfjs.PDFPageProxy }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      // Closing the viewer cancels a render, which rejects its promise.
      page.render({ canvas, viewport }).promise.catch(() => undefined);
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`PDF page ${page.pageNumber}`}
      style={{
        width: "100%",
        aspectRatio: width / height,
        marginBottom: 12,
        background: "white",
        boxShadow: cardShadow,
      }}
    />
  );
}

export function PdfViewer({ path, onError }: PdfViewerProps) {
  const { files } = useDevice();
  const [pages, setPages] = useState<Pdfjs.PDFPageProxy[]>([]);

  useEffect(() => {
    const loading = files
      .readBytes(path)
      .then(loadPdf)
      .then(async (pdf) => {
        const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
        setPages(await Promise.all(pageNumbers.map((pageNumber) => pdf.getPage(pageNumber))));
        return pdf;
      }, onError);
    return () => void loading.then((pdf) => pdf?.destroy());
  }, [files, path, onError]);

  return (
    <div
      role="document"
      aria-label="PDF"
      tabIndex={0}
      style={{ position: "absolute", inset: 0, overflowY: "auto", padding: 12 }}
    >
      {pages.map((page) => (
        <PageCanvas key={page.pageNumber} page={page} />
      ))}
    </div>
  );
}
