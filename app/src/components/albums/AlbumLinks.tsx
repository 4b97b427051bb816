import { compareText, toInstant } from '@pbm/shared/helpers/dates/day';
import type { Album } from '@pbm/shared/model/records/types';
import { useEffect, useState, type ReactNode } from 'react';
import { useQuickerPolling } from '@/hooks/usePolling';
import { useStudio } from '@/hooks/useStudio';
import { Section } from '../ui/Section';
import { PreviewLinkRow } from './PreviewLinkRow';
import { NewLinkForm } from './NewLinkForm';

const REFRESH_MS = 15_000;

/** Generates a ready album's links and lists them, with their views kept fresh. */
export function AlbumLinks({ album }: { album: Album }): ReactNode {
  const studio = useStudio();
  const [generated, setGenerated] = useState(0);
  const [now, setNow] = useState(Date.now);
  useQuickerPolling(REFRESH_MS);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  const links = [...studio.list('share-links', 'albumId', album.id)].sort(
    (a, b) => compareText(b.createdAt, a.createdAt),
  );

  return (
    <>
      <Section title="Share a preview">
        <NewLinkForm
          key={generated}
          albumId={album.id}
          onCreated={() => setGenerated(generated + 1)}
        />
      </Section>
      <Section
        title="Links"
        empty={
          links.length === 0 &&
          'No links yet. Your client needs no account to open one.'
        }
      >
        {links.map((link) => (
          <PreviewLinkRow
            key={link.id}
            link={link}
            albumTitle={album.title}
            now={toInstant(now)}
            pending={studio.isPending(link.id)}
          />
        ))}
      </Section>
    </>
  );
}
