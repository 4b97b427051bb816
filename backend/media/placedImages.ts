import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

// From PDFium's fpdf_edit.h.
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const FPDF_COLORSPACE_INDEXED = 10;
/** FPDF_IMAGEOBJ_METADATA's seven fields, which is also room for FS_MATRIX's six. */
const STRUCT_BYTES = 7 * 4;

/** One appearance of an image on a page. */
export interface PlacedImage {
  /** Of its stream in the file. */
  byteLength: number;
  /** In pixels, as the PDF states it. */
  width: number;
  height: number;
  /** The drawn page's pixels for each of its own, along the side that has more. */
  scale: number;
  /** Its values are places in a palette, which cannot be averaged. */
  indexed: boolean;
}

/** A PDF matrix without its offset. */
type Transform = readonly [a: number, b: number, c: number, d: number];

const within = (
  [a, b, c, d]: Transform,
  [A, B, C, D]: Transform,
): Transform => [a * A + b * C, a * B + b * D, c * A + d * C, c * B + d * D];

/** The images of a loaded page, those in nested groups included. */
export function placedImages(
  api: WrappedPdfiumModule,
  page: number,
  pixelsPerPoint: number,
): PlacedImage[] {
  const { pdfium } = api;
  const images: PlacedImage[] = [];
  const struct = pdfium.wasmExports.malloc(STRUCT_BYTES);
  const field = (index: number, type: 'i32' | 'float'): number =>
    pdfium.getValue(struct + 4 * index, type) as number;
  const float = (index: number): number => field(index, 'float');

  function visit(object: number, outer: Transform): void {
    const type = api.FPDFPageObj_GetType(object);
    if (type !== FPDF_PAGEOBJ_IMAGE && type !== FPDF_PAGEOBJ_FORM) return;
    if (!api.FPDFPageObj_GetMatrix(object, struct)) return;
    const transform = within([float(0), float(1), float(2), float(3)], outer);

    if (type === FPDF_PAGEOBJ_FORM) {
      const count = api.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < count; index++) {
        visit(api.FPDFFormObj_GetObject(object, index), transform);
      }
    } else if (api.FPDFImageObj_GetImageMetadata(object, page, struct)) {
      const [a, b, c, d] = transform;
      const [width, height] = [field(0, 'i32'), field(1, 'i32')];
      images.push({
        byteLength: api.FPDFImageObj_GetImageDataRaw(object, 0, 0),
        width,
        height,
        scale: Math.max(Math.hypot(a, b) / width, Math.hypot(c, d) / height),
        indexed: field(5, 'i32') === FPDF_COLORSPACE_INDEXED,
      });
    }
  }

  const count = api.FPDFPage_CountObjects(page);
  const onScreen: Transform = [pixelsPerPoint, 0, 0, pixelsPerPoint];
  for (let index = 0; index < count; index++) {
    visit(api.FPDFPage_GetObject(page, index), onScreen);
  }
  pdfium.wasmExports.free(struct);
  return images;
}
