import { darkColors, lightColors } from '@city-gas/palette';
import { describe, expect, test } from 'vitest';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = Array.from(Buffer.from(hexColor.slice(1), 'hex'), (byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string): number {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const requirements = [
  ['text', 7, ['background', 'surface', 'dangerTint', 'successTint', 'warningTint']],
  ['textMuted', 7, ['background', 'surface', 'warningTint']],
  ['onAccent', 7, ['accent']],
  ['danger', 4.5, ['background', 'surface', 'dangerTint']],
  ['success', 4.5, ['background', 'surface', 'successTint']],
  ['warning', 4.5, ['background', 'surface', 'warningTint']],
  ['onFaceplate', 4.5, ['faceplate', 'decimalWheel']],
  ['outline', 3, ['background', 'surface']],
] as const;

describe.for([
  ['light', lightColors],
  ['dark', darkColors],
] as const)('the %s theme', ([, colors]) => {
  for (const [foreground, minContrast, backgrounds] of requirements) {
    test.for(backgrounds)(
      `${foreground} on %s has a contrast of ${minContrast}:1`,
      (background) => {
        expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
          minContrast,
        );
      },
    );
  }

  test.for(['text', 'textMuted'] as const)('%s on the faceplate has a contrast of 7:1', (name) => {
    expect(getContrast(darkColors[name], colors.faceplate)).toBeGreaterThanOrEqual(7);
  });
});
