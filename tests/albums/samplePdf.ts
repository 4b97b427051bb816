import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export interface SamplePage {
  /** In points, before rotation. */
  size?: [width: number, height: number];
  rotate?: 90 | 180 | 270;
  /** A JPEG that fills the page. Without one, the page has a colour in each quarter. */
  photo?: Buffer;
}

export const A4: [number, number] = [595, 842];

/** Left to right, then top to bottom. */
export const QUARTERS = {
  red: [200, 40, 40],
  green: [40, 160, 70],
  blue: [40, 70, 200],
  yellow: [235, 200, 50],
} satisfies Record<string, [number, number, number]>;

export const plainPages = (count: number): SamplePage[] =>
  Array.from({ length: count }, () => ({}));

export function samplePdf(
  pages: SamplePage[],
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const pdf = new PDFDocument({ autoFirstPage: false, ...options });
  pages.forEach(({ size = A4, rotate, photo }, index) => {
    const [width, height] = size;
    pdf.addPage({ size, margin: 0 });
    if (rotate) Object.assign(pdf.page.dictionary.data, { Rotate: rotate });
    if (photo) pdf.image(photo, 0, 0, { width, height });
    else {
      Object.values(QUARTERS).forEach((colour, quarter) => {
        const left = ((quarter % 2) * width) / 2;
        const top = (Math.floor(quarter / 2) * height) / 2;
        pdf.rect(left, top, width / 2, height / 2).fill(colour);
      });
    }
    pdf
      .fill('white')
      .fontSize(height / 20)
      .text(`Page ${index + 1}`, width / 20, height / 20, { lineBreak: false });
  });
  pdf.end();
  return buffer(pdf);
}
