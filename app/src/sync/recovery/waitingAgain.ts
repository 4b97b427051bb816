import type { QueuedSave } from '../queue/QueuedSave';

/** An acknowledged save that a restore may have undone. It asks for the numbers that its documents were given. */
export function waitingAgain({ sent, ...save }: QueuedSave): QueuedSave {
  const writes = save.writes.map((write) => {
    const number = sent?.numbers?.[write.id];
    return number ? { ...write, seen: { ...write.seen, number } } : write;
  });
  return { ...save, writes };
}
