// Hermes has no crypto.randomUUID.
export { randomUUID as newId } from 'expo-crypto';
