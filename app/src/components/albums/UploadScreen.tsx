import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useEditForm } from '@/hooks/useEditForm';
import { useSession } from '@/hooks/useSession';
import { useStudio } from '@/hooks/useStudio';
import { clearPickedFiles } from '@/platform/pickedFile';
import { FormScreen } from '../forms/FormScreen';
import { MissingRecord } from '../ui/MissingRecord';
import { PdfField, pickedPdf } from './PdfField';
import { albumTitle, TitleField } from './TitleField';
import { uploadAlbum } from './uploadAlbum';
import { UploadProgress } from './UploadProgress';

const schema = z.object({ pdf: pickedPdf, title: albumTitle });

export function UploadScreen(): ReactNode {
  const { orderId, albumId } = useLocalSearchParams<{
    orderId: string;
    albumId?: string;
  }>();
  const session = useSession();
  const studio = useStudio();
  const album = studio.get('albums', albumId ?? '');
  const router = useRouter();
  const [fraction, setFraction] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  const uploadedId = useRef('');
  useEffect(
    () => () => {
      running.current?.abort();
      clearPickedFiles();
    },
    [],
  );

  async function save(body: z.output<typeof schema>): Promise<boolean> {
    running.current = new AbortController();
    const { signal } = running.current;
    setFraction(0);
    uploadedId.current = await uploadAlbum(session, {
      ...body,
      orderId,
      albumId,
      signal,
      // axios can report once more after the end.
      onProgress: (sent) =>
        setFraction((shown) => (shown === null ? null : sent)),
    })
      .catch((error: unknown) => {
        if (signal.aborted) return '';
        throw error;
      })
      .finally(() => setFraction(null));
    return uploadedId.current !== '';
  }

  const form = useEditForm({
    schema,
    defaults: {
      pdf: null,
      title: album?.title ?? '',
    },
    save,
    onSaved: () => router.dismissTo(`/albums/${uploadedId.current}`),
  });

  if (!studio.get('orders', orderId)) return <MissingRecord noun="order" />;
  return (
    <FormScreen
      title="Upload album"
      form={form}
      submitLabel="Upload"
      summary={
        fraction !== null && (
          <UploadProgress
            fraction={fraction}
            onCancel={() => running.current?.abort()}
          />
        )
      }
    >
      <PdfField
        disabled={fraction !== null}
        // Clients may know a ready album by its title.
        offeredTitle={album && album.status !== 'ready' ? album.title : ''}
      />
      <TitleField editable={fraction === null} />
    </FormScreen>
  );
}
