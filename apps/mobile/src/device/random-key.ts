export { randomUUID as createRandomKey } from 'expo-crypto';
