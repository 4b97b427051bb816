import { pathToFileURL } from 'node:url';
import { cliFile } from '../paths';
import './build';

// In this process, so that a signal sent to it reaches the backend.
await import(pathToFileURL(cliFile).href);
