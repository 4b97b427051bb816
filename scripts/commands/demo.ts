import { startDemo } from '../../backend/demo/startDemo';
import { buildWebIfStale } from '../build/buildWebIfStale';
import { webDir } from '../paths';

// Not the real backend's port: a browser keeps one sign-in for each address.
const { PORT = '4310', HOST = '127.0.0.1' } = process.env;

await buildWebIfStale();
const demo = await startDemo({ port: Number(PORT), host: HOST, webDir });

await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
await demo.close();
