import { v4 } from 'uuid';
import type * as Native from './newId';

// expo-crypto calls crypto.randomUUID, which browsers withhold over plain http on a local network.
export const newId: typeof Native.newId = () => v4();
