import type { Change } from '@pbm/shared/model/requests/write';

/** Called after the commit, to remove the files of records that have gone. */
export interface RemovalHooks {
  onAlbumsRemoved(ownerId: string, albumIds: string[]): Promise<void> | void;
  onAccountRemoved(ownerId: string): Promise<void> | void;
}

export async function removeAlbumFiles(
  hooks: RemovalHooks,
  ownerId: string,
  changes: readonly Change[],
): Promise<void> {
  const albumIds = changes
    .filter(({ resource, record }) => resource === 'albums' && !record)
    .map(({ id }) => id);
  if (albumIds.length > 0) await hooks.onAlbumsRemoved(ownerId, albumIds);
}
