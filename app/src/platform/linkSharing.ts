import { Share } from 'react-native';

export const CAN_SHARE_LINKS: boolean = true;

/**
 * Opens the share sheet. expo-sharing cannot: on iOS and Android it takes only local files.
 * Resolves to false if the sheet was dismissed, which Android does not report.
 */
export async function shareMessage(
  title: string,
  message: string,
): Promise<boolean> {
  const { action } = await Share.share({ title, message }, { subject: title });
  return action !== Share.dismissedAction;
}

// Android ignores `url`, and iOS would send a link given in both places twice.
export const shareLink = (title: string, url: string): Promise<boolean> =>
  shareMessage(title, `${title}\n${url}`);
