import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export async function loadPdfium(): Promise<WrappedPdfiumModule> {
  const wasmPath = createRequire(import.meta.url).resolve(
    '@embedpdf/pdfium/pdfium.wasm',
  );
  const api = await init({
    wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer,
  });
  api.PDFiumExt_Init();
  return api;
}
