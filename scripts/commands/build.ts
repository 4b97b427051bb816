import { buildBackend } from '../build/buildBackend';
import { buildWebIfStale } from '../build/buildWebIfStale';

await buildBackend();
await buildWebIfStale();
