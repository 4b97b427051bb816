import axios from 'axios';
import type { Transport } from './Transport';

interface Sending {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Posts a form with a file. It has no time limit, since a large file on a slow line takes as long as it takes. */
export const fileTransport =
  (
    { serverUrl, token }: { serverUrl: string; token: string },
    { signal, onProgress }: Sending,
  ): Transport =>
  async ({ path, body }) => {
    const { status, data } = await axios.post<unknown>(path, body, {
      baseURL: serverUrl,
      // Android refuses a form without this type. The platform adds the boundary.
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'multipart/form-data',
      },
      validateStatus: null,
      signal,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return { status, body: data };
  };
