/** `crypto.randomUUID` exists only on https and localhost, not on a local network address. */
export function createRandomKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
