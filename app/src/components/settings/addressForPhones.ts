import { isLoopback } from '@/sync/isLoopback';

/** Of a server's addresses, the best one to give a phone. Undefined if a phone can reach none. */
export function addressForPhones(...addresses: string[]): string | undefined {
  const inReach = addresses.filter((each) => !isLoopback(each));
  return inReach.find((each) => each.startsWith('https:')) ?? inReach[0];
}
