import type * as Native from './pickedFilePart';

export const pickedFilePart: typeof Native.pickedFilePart = ({ file }) => {
  if (!file) throw new Error('The browser gave no file.');
  return file;
};
