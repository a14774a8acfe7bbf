/** The two-byte characters of EUC-KR (KS X 1001), whose bytes both lie between 0xA1 and 0xFE. */
function listDoubleByteCharacters(): Set<string> {
  const decoder = new TextDecoder('euc-kr');
  const characters = new Set<string>();
  for (let leadByte = 0xa1; leadByte <= 0xfe; leadByte += 1) {
    for (let trailByte = 0xa1; trailByte <= 0xfe; trailByte += 1) {
      characters.add(decoder.decode(Uint8Array.of(leadByte, trailByte)));
    }
  }
  characters.delete('\uFFFD');
  return characters;
}

const doubleByteCharacters = listDoubleByteCharacters();
const substitutes: Record<string, string> = { '₩': '￦', '–': '-', '—': '-' };

/** Solapi refuses a whole text for one character outside EUC-KR, such as the ₩ of an amount. */
export function restrictToEucKr(text: string): string {
  return text.normalize('NFC').replace(/\P{ASCII}/gu, (character) => {
    if (doubleByteCharacters.has(character)) return character;
    const asciiForm = character.normalize('NFKD').replace(/\P{ASCII}/gu, '');
    return substitutes[character] ?? (asciiForm || '?');
  });
}
