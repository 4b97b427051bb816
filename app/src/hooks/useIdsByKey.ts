import { getOrAdd } from '@pbm/shared/helpers/getOrAdd';
import { useState } from 'react';
import { newId } from '@/platform/newId';

/** Ids for the records that one form creates. A key keeps its id, so that saving again doubles nothing. */
export function useIdsByKey(): (key: string) => string {
  const [ids] = useState(() => new Map<string, string>());
  return (key) => getOrAdd(ids, key, newId);
}
