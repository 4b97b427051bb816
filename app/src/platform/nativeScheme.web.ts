import type * as Native from './nativeScheme';

export const applyNativeScheme: typeof Native.applyNativeScheme = (
  choice,
  ground,
) => {
  document.documentElement.style.setProperty('--ground', ground);
  document.documentElement.style.colorScheme =
    choice === 'system' ? 'light dark' : choice;
};
