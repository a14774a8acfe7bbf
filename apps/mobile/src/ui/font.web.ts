import boldUnitUri from '../../../../assets/fonts/Pretendard-Bold.subset.65.woff2';
import boldUri from '../../../../assets/fonts/Pretendard-Bold.subset.woff2';
import regularUnitUri from '../../../../assets/fonts/Pretendard-Regular.subset.65.woff2';
import regularUri from '../../../../assets/fonts/Pretendard-Regular.subset.woff2';

document.fonts.add(new FontFace('Pretendard-Regular', `url(${regularUri})`, { display: 'swap' }));
document.fonts.add(new FontFace('Pretendard-Bold', `url(${boldUri})`, { display: 'swap' }));

// The main subsets lack ㎥. A browser fetches these 5 KB files only for a screen that shows it.
const unitDescriptors = { display: 'swap', unicodeRange: 'U+33A5' } as const;
document.fonts.add(new FontFace('Pretendard-Regular', `url(${regularUnitUri})`, unitDescriptors));
document.fonts.add(new FontFace('Pretendard-Bold', `url(${boldUnitUri})`, unitDescriptors));

export function getFontStyle(isBold: boolean) {
  return {
    fontFamily: `${isBold ? 'Pretendard-Bold' : 'Pretendard-Regular'}, sans-serif`,
    wordBreak: 'keep-all',
    overflowWrap: 'anywhere',
  };
}

const DEFAULT_ROOT_FONT_SIZE = 16;
const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

/** The browser's font size setting, where 1 is the default size. */
export function useFontScale(): number {
  return fontScale;
}

export const isTextScaledByPlatform = false;
