/** A slow line still brings something in this time. A stalled one does not. */
const SILENCE_MS = 10_000;

export interface Download {
  status: number;
  body: Blob;
}

/** Fetches a whole reply, however slowly it comes, and fails if it stalls. */
export async function download(address: string): Promise<Download> {
  const stall = new AbortController();
  const watch = (): number => setTimeout(() => stall.abort(), SILENCE_MS);
  let timer = watch();
  try {
    const reply = await fetch(address, { signal: stall.signal });
    const reader = reply.body?.getReader();
    const parts: BlobPart[] = [];
    for (;;) {
      clearTimeout(timer);
      timer = watch();
      const part = (await reader?.read())?.value;
      if (!part) break;
      parts.push(part);
    }
    const type = reply.headers.get('Content-Type') ?? '';
    return { status: reply.status, body: new Blob(parts, { type }) };
  } finally {
    clearTimeout(timer);
  }
}
