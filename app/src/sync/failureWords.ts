export const OFFLINE = "You're offline.";

export const SIGN_IN_ENDED = 'Your sign-in has ended. Sign in again.';

export const WRONG_ADDRESS =
  'Something other than your server answers at this address. Check the server address, and whether this network wants you to log in.';

export const STORAGE_FAILED =
  'This device could not store the latest records. Free some space.';

/** The cause of a failure that did not come with the backend's own words. */
export function wordsForStatus(status?: number): string {
  if (!status) return 'The server could not be reached. Try again in a moment.';
  if (status === 413)
    return 'A proxy in front of the server refused this as too large (413). Raise its limit on a request’s size.';
  if (status === 408 || status === 504)
    return `The server took too long to answer (${status}). Try again in a moment.`;
  if (status === 502 || status === 503)
    return `The server is down or restarting (${status}). Try again in a moment.`;
  // A network that wants a login answers 511.
  if (status >= 500 && status !== 511)
    return `The server had a problem (${status}). Try again in a moment.`;
  if ([401, 403, 407, 429].includes(status))
    return `A proxy or firewall in front of the server refused this (${status}).`;
  return WRONG_ADDRESS;
}

export const RECORDED_ALREADY = 'Already recorded on another device.';
