import type { DocumentPickerAsset } from 'expo-document-picker';
import type { Session } from '@/atoms/session';
import { newId } from '@/platform/newId';
import { pickedFilePart } from '@/platform/pickedFile';
import { callApi } from '@/sync/callApi';
import { fileTransport } from '@/sync/fileTransport';
import { reachBackend } from '../sync/reachBackend';

interface Upload {
  orderId: string;
  /** An album whose earlier upload failed. Left out, a new one is made. */
  albumId?: string;
  title: string;
  pdf: DocumentPickerAsset;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Sends the PDF and resolves with its album's id. An upload that fails leaves the albums as they were. */
export async function uploadAlbum(
  session: Session,
  upload: Upload,
): Promise<string> {
  const { sync } = session;
  const { orderId, albumId, title, pdf } = upload;
  const album = { resource: 'albums', id: albumId ?? newId() } as const;

  await reachBackend(sync, orderId);
  if (!albumId) {
    await sync.save({ ...album, op: 'create', body: { orderId, title } });
  }
  try {
    await reachBackend(sync, album.id);
    const form = new FormData();
    form.append('file', pickedFilePart(pdf));
    await callApi(
      fileTransport(session, upload),
      'POST',
      `/albums/${album.id}/file`,
      form,
    );
  } catch (error) {
    if (!albumId && sync.studio().get('albums', album.id)) {
      await sync.save({ ...album, op: 'delete' });
    }
    throw error;
  }
  if (albumId && sync.studio().get('albums', albumId)?.title !== title) {
    await sync.save({ ...album, op: 'update', body: { title } });
  }
  await sync.syncNow();
  return album.id;
}
