// Runs under plain Node: the backend cannot load in jest's React Native environment.
import { startTestBackend } from '../../../tests/support/startTestBackend';

const backend = await startTestBackend();
process.on('message', (email: string) =>
  process.send?.(backend.codeFor(email)),
);
process.on('disconnect', () => void backend.close());
process.send?.(backend.url);
