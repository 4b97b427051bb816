import { router } from 'expo-router';

/** Opens the upload form: for a new album, or for another try at `albumId`. */
export const openUpload = (orderId: string, albumId?: string): void =>
  router.push({
    pathname: '/albums/new',
    params: albumId ? { orderId, albumId } : { orderId },
  });
