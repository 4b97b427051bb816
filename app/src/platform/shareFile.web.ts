import type * as Native from './shareFile';

export const PRINT_FRAME_ID = 'paper';

export const clearSharedFiles: typeof Native.clearSharedFiles = () => {
  document.getElementById(PRINT_FRAME_ID)?.remove();
};

export function download(
  name: string,
  parts: BlobPart[],
  type: string,
): Promise<void> {
  const href = URL.createObjectURL(new Blob(parts, { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}

export const shareCsv: typeof Native.shareCsv = (fileName, csv) =>
  download(`${fileName}.csv`, [csv], 'text/csv;charset=utf-8');

export const shareZip: typeof Native.shareZip = (fileName, parts) =>
  download(`${fileName}.zip`, parts as BlobPart[], 'application/zip');
