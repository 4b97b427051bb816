import type * as Native from './pickedFile';

export const pickedFilePart: typeof Native.pickedFilePart = ({ file }) => {
  if (!file) throw new Error('The browser gave no file.');
  return file;
};

export const clearPickedFiles: typeof Native.clearPickedFiles = () => undefined;
