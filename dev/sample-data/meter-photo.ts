import sharp from 'sharp';

/** Draws a gas meter that shows `value`, as a JPEG. */
export async function drawMeterPhoto(value: number): Promise<Blob> {
  const wheels = `${String(value).padStart(4, '0')}372`.split('').map((digit, index) => {
    const x = 156 + index * 70;
    return `<rect x="${x}" y="230" width="64" height="100" rx="6" fill="${index < 4 ? '#16181b' : '#b3261e'}"/>
      <text x="${x + 32}" y="304" font-size="68" fill="#fff" text-anchor="middle">${digit}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" font-family="sans-serif">
    <rect width="800" height="600" fill="#b9b2a6"/>
    <path d="M240 0v120M560 0v120" stroke="#e9b820" stroke-width="48"/>
    <rect x="100" y="110" width="600" height="420" rx="36" fill="#e6e6e0"/>
    ${wheels.join('')}
    <text x="400" y="430" font-size="34" fill="#555" text-anchor="middle">G4 m³</text>
  </svg>`;
  return new Blob([await sharp(Buffer.from(svg)).jpeg().toBuffer()]);
}
