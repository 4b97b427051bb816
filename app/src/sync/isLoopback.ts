/** Whether an address leads to the device that opens it. */
export const isLoopback = (url: string): boolean =>
  /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])([:/]|$)/i.test(
    url,
  );
