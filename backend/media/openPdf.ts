import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { PageSize } from '../db/models/albums';
import { PdfFile } from './PdfFile';
import { placedImages } from './placedImages';
import { screenSize } from './screenSize';
import { shrinkPhotos } from './shrinkPhotos';
import { UnusablePdf } from './UnusablePdf';

// From PDFium's fpdfview.h.
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const FPDF_RENDER_LIMITEDIMAGECACHE = 0x200;
const RENDER_FLAGS =
  FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER | FPDF_RENDER_LIMITEDIMAGECACHE;
const OPAQUE_WHITE = 0xffffffff;

export interface DrawnPage extends PageSize {
  /** Four bytes a pixel: red, green, blue and one unused. */
  pixels: Uint8Array;
}

export interface Pdf {
  pageCount: number;
  /** Draws a page at screen size. Pages count from 1. */
  draw(page: number): Promise<DrawnPage>;
  /** The same picture by PDFium alone, which takes longer. */
  drawUnaided(page: number): DrawnPage;
}

/** Opens a PDF for the rest of this process's life. PDFium reads only the parts that it needs. */
export function openPdf(api: WrappedPdfiumModule, path: string): Pdf {
  const file = new PdfFile(path);
  const { pdfium } = api;

  const readBlock = pdfium.addFunction(
    (_: number, position: number, target: number, length: number) =>
      Number(
        file.serve(pdfium.HEAPU8.subarray(target, target + length), position),
      ),
    'iiiii',
  );
  // struct FPDF_FILEACCESS: the length, the reader and the reader's own argument.
  const fileAccess = pdfium.wasmExports.malloc(12);
  [file.size, readBlock, 0].forEach((value, index) =>
    pdfium.setValue(fileAccess + 4 * index, value, 'i32'),
  );

  // An open document keeps every photo that it has read, so it is opened anew for each page.
  function withDocument<T>(use: (document: number) => T): T {
    const document = api.FPDF_LoadCustomDocument(fileAccess, '');
    if (!document) throw new UnusablePdf();
    try {
      return use(document);
    } catch (error) {
      // A damaged file can crash PDFium itself.
      throw error instanceof WebAssembly.RuntimeError
        ? new UnusablePdf()
        : error;
    } finally {
      api.FPDF_CloseDocument(document);
    }
  }

  function withPage<T>(page: number, use: (handle: number) => T): T {
    return withDocument((document) => {
      const handle = api.FPDF_LoadPage(document, page - 1);
      if (!handle) throw new UnusablePdf();
      try {
        return use(handle);
      } finally {
        api.FPDF_ClosePage(handle);
      }
    });
  }

  const sizeOf = (handle: number): PageSize =>
    screenSize({
      width: api.FPDF_GetPageWidthF(handle),
      height: api.FPDF_GetPageHeightF(handle),
    });

  function render(handle: number): DrawnPage {
    const { width, height } = sizeOf(handle);
    const bitmap = api.FPDFBitmap_Create(width, height, 0);
    if (!bitmap) throw new UnusablePdf();
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    api.FPDF_RenderPageBitmap(
      bitmap,
      handle,
      0,
      0,
      width,
      height,
      0,
      RENDER_FLAGS,
    );
    const start = api.FPDFBitmap_GetBuffer(bitmap);
    const pixels = pdfium.HEAPU8.slice(start, start + width * height * 4);
    api.FPDFBitmap_Destroy(bitmap);
    return { width, height, pixels };
  }

  return {
    pageCount: withDocument(api.FPDF_GetPageCount),

    async draw(page) {
      const images = withPage(page, (handle) =>
        placedImages(
          api,
          handle,
          sizeOf(handle).width / api.FPDF_GetPageWidthF(handle),
        ),
      );
      await shrinkPhotos(file, images);
      const drawn = withPage(page, render);
      file.forget();
      return drawn;
    },

    drawUnaided: (page) => withPage(page, render),
  };
}
