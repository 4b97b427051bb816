import { z } from 'zod';

const LOCAL_HOST = /^(localhost|[\d.]+|\[.*\]|[^/:]+\.local)(:|\/|$)/i;

function completeAddress(typed: string): string {
  // People paste the web app's address, which ends in /app/.
  const address = typed
    .trim()
    .replace(/([^/])\/app(\/.*)?$/, '$1')
    .replace(/\/+$/, '');
  if (address.includes('://')) return address;
  return `${LOCAL_HOST.test(address) ? 'http' : 'https'}://${address}`;
}

export const serverAddress = z
  .string()
  .transform(completeAddress)
  .pipe(
    z.url({
      protocol: /^https?$/,
      error: 'Enter an address such as https://studio.example.com.',
    }),
  )
  .transform((address) => new URL(address).href.replace(/\/$/, ''));
