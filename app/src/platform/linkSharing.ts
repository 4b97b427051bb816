import { Share } from 'react-native';

export const CAN_SHARE_LINKS: boolean = true;

/** Opens the share sheet. expo-sharing cannot: on iOS and Android it takes only local files. */
export async function shareLink(title: string, url: string): Promise<void> {
  // Android ignores `url`, and iOS would send a link given in both places twice.
  await Share.share({ title, message: `${title}\n${url}` }, { subject: title });
}
