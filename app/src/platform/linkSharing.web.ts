import type * as Native from './linkSharing';

export const CAN_SHARE_LINKS: typeof Native.CAN_SHARE_LINKS =
  'share' in navigator;

const share = (data: ShareData): Promise<boolean> =>
  navigator.share(data).then(
    () => true,
    (error: unknown) => {
      // Closing the sheet is reported as a failure.
      if (error instanceof Error && error.name === 'AbortError') return false;
      throw error;
    },
  );

export const shareMessage: typeof Native.shareMessage = (title, text) =>
  share({ title, text });

export const shareLink: typeof Native.shareLink = (title, url) =>
  share({ title, url });
