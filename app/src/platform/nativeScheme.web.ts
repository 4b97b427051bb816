import type * as Native from './nativeScheme';

export const applyNativeScheme: typeof Native.applyNativeScheme = (choice) => {
  document.documentElement.style.colorScheme =
    choice === 'system' ? 'light dark' : choice;
};
