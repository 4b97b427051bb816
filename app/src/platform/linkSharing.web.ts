import type * as Native from './linkSharing';

export const CAN_SHARE_LINKS: typeof Native.CAN_SHARE_LINKS =
  'share' in navigator;

export const shareLink: typeof Native.shareLink = (title, url) =>
  navigator.share({ title, url }).catch((error: unknown) => {
    // Closing the sheet is reported as a failure.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  });
