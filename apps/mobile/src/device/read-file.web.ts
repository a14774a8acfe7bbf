/** In a browser the pickers return `blob:` URLs. */
export async function readFile(uri: string): Promise<ArrayBuffer> {
  const response = await fetch(uri);
  return response.arrayBuffer();
}
