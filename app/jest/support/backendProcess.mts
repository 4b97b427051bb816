// Runs under plain Node: the backend cannot load in jest's React Native environment.
import { startStandIn } from '../../../backend/startStandIn';

const backend = await startStandIn();
process.on('message', (email: string) =>
  process.send?.(backend.codeFor(email)),
);
process.on('disconnect', () => void backend.close());
process.send?.(backend.url);
