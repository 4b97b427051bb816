import { useState } from 'react';
import { newId } from '@/platform/newId';
import { getOrAdd } from '@/sync/getOrAdd';

/** Ids for the records that one form creates. A key keeps its id, so that saving again doubles nothing. */
export function useIdsByKey(): (key: string) => string {
  const [ids] = useState(() => new Map<string, string>());
  return (key) => getOrAdd(ids, key, newId);
}
