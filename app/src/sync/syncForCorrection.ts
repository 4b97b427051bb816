import type {
  AnyRecord,
  RecordOf,
  Resource,
} from '@pbm/shared/model/records/resources';
import type { Studio } from './Studio';
import type { Edit, StudioSync } from './StudioSync';

/**
 * The sync object for a form that corrects the refused save `key`. Whatever the form saves is made on top
 * of that save. It reads `record` as that save left it, so any form that edits a record can be used.
 */
export function syncForCorrection(
  sync: StudioSync,
  key: string,
  record?: AnyRecord,
): StudioSync {
  const studios = new WeakMap<Studio, Studio>();

  function studio(): Studio {
    const real = sync.studio();
    const shown = studios.get(real) ?? {
      ...real,
      get: <R extends Resource>(resource: R, id: string) =>
        id === record?.id ? (record as RecordOf[R]) : real.get(resource, id),
    };
    studios.set(real, shown);
    return shown;
  }

  async function save(...edits: Edit[]): Promise<void> {
    const deletion = edits.find(({ id }) => id === record?.id);
    if (deletion?.op !== 'delete') return sync.correctNotSaved(key, ...edits);
    // The form's Delete gives up the refused save, and the record too where there is one.
    if (sync.studio().get(deletion.resource, deletion.id)) {
      await sync.save(...edits);
    }
    await sync.discardNotSaved(key);
  }

  return { ...sync, studio, save };
}
