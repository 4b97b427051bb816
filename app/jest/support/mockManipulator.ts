import { TINY_LOGO } from '../../../tests/support/tinyLogo';

export const mockResize = jest.fn();

/** The native side of expo-image-manipulator. Every picture is 4000 by 1000, unless its name says that it is broken. */
export function manipulate(
  source: unknown,
  size = { width: 4000, height: 1000 },
) {
  const base64 = TINY_LOGO.split(',')[1];
  return {
    resize(to: typeof size): unknown {
      mockResize(to);
      return manipulate(source, to);
    },
    async renderAsync() {
      if (typeof source === 'string' && source.includes('broken'))
        throw new Error('Could not load the image');
      return { ...size, saveAsync: async () => ({ ...size, base64 }) };
    },
  };
}
