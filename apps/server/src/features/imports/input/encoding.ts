import { type ImportEncoding, importEncodings } from '@city-gas/rules/imports';
import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { RequestError } from '../../../http/request-error.ts';

/** Accepts a WHATWG label, and `cp949`, which is the usual name but is not a label. */
export function parseEncoding(label: string): ImportEncoding {
  const name = label.toLowerCase() === 'cp949' ? 'euc-kr' : normalizeEncoding(label);
  const encoding = importEncodings.find((candidate) => candidate === name);
  if (!encoding) throw new RequestError('encodingUnsupported', { field: 'encoding' });
  return encoding;
}
