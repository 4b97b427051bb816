import type * as Native from './shareFile';

const FRAME_ID = 'paper';

export const clearSharedFiles: typeof Native.clearSharedFiles = () => {
  document.getElementById(FRAME_ID)?.remove();
};

// expo-print's web version prints the app itself, so the paper gets a frame of its own.
export const sharePaper: typeof Native.sharePaper = async (paper) => {
  clearSharedFiles();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: paper.title,
    srcdoc: paper.html,
    inert: true,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((loaded) => {
    // Asked during the load event, Chrome prints later, and pauses whatever the app does next.
    frame.onload = () => setTimeout(loaded);
    document.body.append(frame);
  });
  // Chrome names the PDF after the top page.
  const { title } = document;
  document.title = paper.fileName;
  frame.contentWindow?.print();
  document.title = title;
};

/** A browser's print dialog is its preview too. */
export const previewPaper: typeof Native.previewPaper = sharePaper;

function download(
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
