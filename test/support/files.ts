import type { ApiClient } from '@city-gas/contract/client';
import type { Locator } from '@playwright/test';
import sharp from 'sharp';

export const pdfContent = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n');

/** The start of a Windows executable. */
export const programContent = Buffer.from('MZ\x90\x00 This program cannot be run in DOS mode.');

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#22262b' } });
}

export function uploadFile(api: ApiClient, name: string, content: Buffer) {
  return api('POST /files', { query: { name }, body: Uint8Array.from(content).buffer });
}

/** Uploads a small JPEG and returns its ID. */
export async function uploadPhoto(api: ApiClient): Promise<string> {
  const file = await uploadFile(api, 'meter.jpg', await createImage().jpeg().toBuffer());
  return file.id;
}

/** Presses a button that opens the browser's file chooser, and picks `files` in it. */
export async function chooseFiles(
  button: Locator,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await chooser).setFiles(files);
}
