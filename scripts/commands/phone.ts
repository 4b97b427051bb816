import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { localAddress } from '../localAddress';
import { appDir, cliFile } from '../paths';
import { runTool } from '../runCommand';
import './build';

const { HOST = localAddress(networkInterfaces()), PORT = '4300' } = process.env;
if (!HOST) {
  throw new Error(
    'This computer is on no local network. Join the phone’s Wi-Fi, or set HOST to an address that the phone can reach.',
  );
}
const serverUrl = `http://${HOST}:${PORT}`;

const backend = spawn(process.execPath, [cliFile], {
  env: { ...process.env, HOST, PORT, PUBLIC_URL: serverUrl },
  // The keyboard belongs to Expo's menu.
  stdio: ['ignore', 'inherit', 'inherit'],
});
const backendEnded = new AbortController();
backend.once('exit', () => backendEnded.abort());
process.once('SIGTERM', () => backend.kill());

try {
  await runTool('expo', ['start', ...process.argv.slice(2)], {
    cwd: appDir,
    env: {
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
    },
    signal: backendEnded.signal,
  });
} catch (error) {
  if (!backendEnded.signal.aborted) throw error;
  // The backend has said why it stopped.
  process.exitCode = backend.exitCode ?? 1;
} finally {
  backend.kill();
}
