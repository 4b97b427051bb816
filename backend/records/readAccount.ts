import type { WholeAccount } from '@pbm/shared/views/export/exportFiles';
import type {
  AnyRecord,
  RecordOf,
  Resource,
} from '@pbm/shared/model/records/resources';
import type { Services } from '../Services';
import { withOwnerSnapshot } from './withOwner';

/** All records of `resources`, as they stand at one moment. */
export const readAccount = (
  services: Pick<Services, 'db'>,
  ownerId: string,
  resources: readonly Resource[],
): Promise<WholeAccount> =>
  withOwnerSnapshot(services, ownerId, async ({ records }) => {
    const tables = new Map<Resource, AnyRecord[]>();
    for (const resource of resources)
      tables.set(resource, await records.all(resource));
    return {
      user: records.user,
      all: <R extends Resource>(resource: R) =>
        (tables.get(resource) ?? []) as RecordOf[R][],
    };
  });
