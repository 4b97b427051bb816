import { PAGE_MARGIN, pageSize } from '@pbm/shared/views/papers/pageSetup';
import type { Printout } from '@pbm/shared/views/papers/Paper';
import type { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { REGION } from './locale';
import { outboxFile } from './shareFile';

/** What came of sharing a file. A browser opens its share sheet only just after a tap, so it may need another. */
export type Handover = 'handedOver' | 'cancelled' | 'needsTap';

export interface Pdf {
  share: () => Promise<Handover>;
}

/** Whether WebKit is what lays out the pages of each. */
export const USES_WEBKIT = {
  pdf: Platform.OS === 'ios',
  print: Platform.OS === 'ios',
};

/** A phone has all that a PDF needs. */
export function usePdfReadiness(): void {}

async function printToOutbox({ html, fileName }: Printout): Promise<File> {
  // In Expo Go on Android, the printed file lies where the app may not read or move it.
  const { base64 } = await printToFileAsync({
    html,
    base64: true,
    ...pageSize(REGION),
    margins: {
      top: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: PAGE_MARGIN,
      left: PAGE_MARGIN,
    },
    // Otherwise Android prints at the phone's font scale.
    textZoom: 100,
  });
  if (!base64) throw new Error('The phone made no PDF.');
  const file = outboxFile(`${fileName}.pdf`);
  file.write(base64, { encoding: 'base64' });
  return file;
}

export async function makePdf(printout: Printout): Promise<Pdf> {
  const { uri } = await printToOutbox(printout);
  return {
    async share() {
      await shareAsync(uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
        dialogTitle: printout.title,
      });
      // expo-sharing reports the same whether the file was sent or the sheet was dismissed.
      return 'handedOver';
    },
  };
}

/** Opens the system's print preview. */
export async function printPaper(printout: Printout): Promise<void> {
  const { uri } = await printToOutbox(printout);
  await printAsync({ uri }).catch((error: unknown) => {
    // iOS rejects when the preview is closed without printing.
    if (Reflect.get(Object(error), 'code') !== 'ERR_PRINT_INCOMPLETE')
      throw error;
  });
}
