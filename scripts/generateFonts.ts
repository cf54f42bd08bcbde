/** Writes the subset fonts in assets/fonts. Each file is named after its PostScript name. */
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

import { ICON_GLYPHS } from '../src/ui/iconGlyphs';

function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

/** Other characters, which only pasted text can contain, use the system font. */
const TEXT_CHARACTERS = `${listCharacters(0x20, 0x7e)}${listCharacters(0xa0, 0xff)}œ–—‘’“”•…⁄⅓⅔⅛⅜⅝⅞≈`;
const ICON_CHARACTERS = String.fromCodePoint(...Object.values(ICON_GLYPHS));

/** The name table records that hold the licence text and its address. */
const LICENCE_NAME_IDS = [13, 14];

const FONTS: { name: string; source: string; characters: string }[] = [
  {
    name: 'BricolageGrotesque-Bold',
    source: '@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf',
    characters: TEXT_CHARACTERS,
  },
  {
    name: 'NunitoSans-Regular',
    source: '@expo-google-fonts/nunito-sans/400Regular/NunitoSans_400Regular.ttf',
    characters: TEXT_CHARACTERS,
  },
  {
    name: 'NunitoSans-ExtraBold',
    source: '@expo-google-fonts/nunito-sans/800ExtraBold/NunitoSans_800ExtraBold.ttf',
    characters: TEXT_CHARACTERS,
  },
  {
    name: 'SpaceGrotesk-Bold',
    source: '@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf',
    characters: TEXT_CHARACTERS,
  },
  {
    name: 'MaterialDesignIcons',
    source: '@mdi/font/fonts/materialdesignicons-webfont.ttf',
    characters: ICON_CHARACTERS,
  },
];

async function generateFonts(): Promise<void> {
  for (const { name, source, characters } of FONTS) {
    const sourceFont = await readFile(require.resolve(source));
    const subset = await subsetFont(sourceFont, characters, {
      targetFormat: 'sfnt',
      preserveNameIds: LICENCE_NAME_IDS,
    });
    await writeFile(`assets/fonts/${name}.ttf`, subset);
    console.log(`${name}.ttf: ${subset.length} bytes`);
  }
}

void generateFonts();
