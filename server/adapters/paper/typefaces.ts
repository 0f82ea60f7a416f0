import {readFileSync} from 'node:fs';
import anyAscii from 'any-ascii';
import {create, type Font} from 'fontkit';

/** Parsed once: that takes longer than drawing a page. */
function loadFont(file: string): Font {
  const font = create(readFileSync(file)) as Font;
  // A glyph keeps the letter that it was first asked for by. One first met as part of another would have none.
  for (const letter of font.characterSet) font.glyphForCodePoint(letter);
  return font;
}

/** The PDF's built-in fonts lack even Turkish letters. */
export const FONTS = {
  regular: loadFont(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')),
  bold: loadFont(require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')),
  arabic: loadFont(require.resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf')),
  arabicBold: loadFont(require.resolve('@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf')),
  emoji: loadFont(require.resolve('@expo-google-fonts/noto-emoji/500Medium/NotoEmoji_500Medium.ttf')),
};

export type Face = keyof typeof FONTS;

/** One letter with its accents, or one emoji. */
export interface Letter {
  text: string;
  face: Face;
}

const graphemes = new Intl.Segmenter();

const has = (face: Face, letter: string): boolean =>
  [...letter.replace(/\p{Default_Ignorable_Code_Point}/gu, '')].every(part =>
    FONTS[face].hasGlyphForCodePoint(part.codePointAt(0) ?? 0),
  );

/** A letter that no typeface has is spelt in Latin ones, and one without a spelling is a question mark. */
export function lettersOf(text: string, usual: Face): Letter[] {
  const faces = [usual, usual === 'bold' ? 'arabicBold' : 'arabic', 'emoji'] as const;
  return [...graphemes.segment(text)].flatMap(({segment}) => {
    const face = faces.find(each => has(each, segment));
    return face ? {text: segment, face} : [...(anyAscii(segment) || '?')].map(latin => ({text: latin, face: usual}));
  });
}
