import { glob, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

// The last build step: writes a .br and a .gz file beside each compressible file in the directories
// that the arguments name, so that the server compresses nothing at request time.

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const patterns = process.argv
  .slice(2)
  .map((directory) => path.join(directory, '**/*.{html,js,css,json,svg,ico,ttf,otf}'));
const filePaths = await Array.fromAsync(glob(patterns));
await Promise.all(filePaths.map(compressFile));
console.log(`Precompressed ${filePaths.length} files.`);
