import { pageSize } from '@pbm/shared/views/papers/pageSetup';
import { useEffect } from 'react';
import { REGION } from './locale';
import type * as Native from './papers';
import { drawInWorker } from './pdf/drawInWorker';
import { download, PRINT_FRAME_ID } from './shareFile.web';

const AFTER_LAUNCH_MS = 10_000;

export const USES_WEBKIT: typeof Native.USES_WEBKIT = {
  pdf: false,
  print: CSS.supports('font: -apple-system-body'),
};

/** Once the launch is over, draws a few Latin letters, so that the first paper is quick and needs no connection. */
export const usePdfReadiness: typeof Native.usePdfReadiness = () => {
  useEffect(() => {
    const letters = { title: '', html: '<p>AŁơ</p>', footer: '' };
    const timer = setTimeout(() => {
      // With no connection it may fail, and Share tries again.
      drawInWorker({ ...letters, page: pageSize(REGION) }).catch(() => null);
    }, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
};

async function openShareSheet(file: File): Promise<Native.Handover> {
  try {
    // The file goes alone, since some apps drop it when text comes with it.
    await navigator.share({ files: [file] });
    return 'handedOver';
  } catch (error) {
    const name = error instanceof DOMException && error.name;
    if (name === 'AbortError') return 'cancelled';
    if (name === 'NotAllowedError') return 'needsTap';
    throw error;
  }
}

export const makePdf: typeof Native.makePdf = async (printout) => {
  const bytes = await drawInWorker({ ...printout, page: pageSize(REGION) });
  const file = new File([bytes], `${printout.fileName}.pdf`, {
    type: 'application/pdf',
  });
  const hasSheet =
    'canShare' in navigator && navigator.canShare({ files: [file] });
  let wasRefused = false;
  return {
    async share() {
      if (hasSheet) {
        const handover = await openShareSheet(file);
        // A sheet that is refused after a fresh tap too is switched off.
        if (handover !== 'needsTap' || !wasRefused) {
          wasRefused = true;
          return handover;
        }
      }
      await download(file.name, [file], file.type);
      return 'handedOver';
    },
  };
};

// expo-print's web version prints the app itself, so the paper gets a frame of its own.
export const printPaper: typeof Native.printPaper = async (printout) => {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    title: printout.title,
    srcdoc: printout.html,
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
  document.title = printout.fileName;
  frame.contentWindow?.print();
  document.title = title;
};
