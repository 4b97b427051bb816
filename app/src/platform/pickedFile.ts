import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';

/** A picked file as a part of a FormData. React Native reads it from its address, outside JavaScript. */
export function pickedFilePart({ uri, mimeType }: DocumentPickerAsset): Blob {
  // The name goes into a header, and the backend has no use for the real one.
  const part: object = {
    uri,
    name: 'upload',
    type: mimeType ?? 'application/octet-stream',
  };
  return part as Blob;
}

/** The picker copies each chosen file into the app's cache, where 200 MB would otherwise stay. */
export function clearPickedFiles(): void {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (folder.exists) folder.delete();
}
