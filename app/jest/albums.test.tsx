import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Share } from 'react-native';
import { goTo, newAccount, signInAs, tap } from './support/actions';
import { phoneUpload, installNativeFormData } from './support/phoneUpload';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

const URI = 'file:///cache/DocumentPicker/1.pdf';
const ONE_BLANK_PAGE = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 600 800]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

const sendAsThePhoneDoes = phoneUpload({ [URI]: ONE_BLANK_PAGE });

async function chooseAlbum() {
  const account = await newAccount();
  const order = await account.order();
  await signInAs(account);
  await goTo(`/orders/${order.id}`);
  await tap('Upload album');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      {
        uri: URI,
        name: 'Zoë "final".PDF',
        mimeType: 'application/pdf',
        size: 300,
        lastModified: 0,
      },
    ],
  });
  await tap('Choose PDF');
  return account;
}

beforeEach(installNativeFormData);

test('a picked PDF is uploaded from its address, and its link goes to the clipboard and the share sheet', async () => {
  jest.spyOn(axios, 'post').mockImplementation(sendAsThePhoneDoes);
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const account = await chooseAlbum();

  await tap('Upload');
  await tap('Generate link');
  await tap('Copy link');
  await tap('Share');

  const [link] = (await account.sync()).changes['share-links']?.items ?? [];
  expect(link?.url).toMatch(/^http:.+\/preview\/.{43,}$/);
  expect(setStringAsync).toHaveBeenCalledWith(link?.url);
  expect(share.mock.calls[0]?.[0].message).toBe(`Zoë "final"\n${link?.url}`);
});

test('a dropped upload offers Retry, and leaves no album behind', async () => {
  jest
    .spyOn(axios, 'post')
    .mockImplementation(sendAsThePhoneDoes)
    .mockRejectedValueOnce(new Error('Network Error'));
  const account = await chooseAlbum();
  const albums = async () => (await account.sync()).changes.albums?.items ?? [];

  await tap('Upload');
  await screen.findByRole('button', { name: 'Retry' });
  await waitFor(async () => expect(await albums()).toEqual([]));

  await tap('Upload');
  await screen.findByRole('button', { name: 'Generate link' });
  expect(await albums()).toMatchObject([{ status: 'ready', pageCount: 1 }]);
});
