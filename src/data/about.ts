import type { ArticleSection } from './privacyPolicy';

export const ABOUT_SECTIONS: readonly ArticleSection[] = [
  {
    heading: 'How the weights were measured',
    paragraphs: [
      'Each weight comes from a published table, and each ingredient names its source. Most are checked against a second publisher.',
      'Flours are spooned into the cup and levelled, brown sugar is packed, and spoons are level. Your own cup can differ by a few per cent, and a scooped cup of flour by up to 20%.',
    ],
  },
  {
    heading: 'Data sources',
    paragraphs: [
      'USDA National Nutrient Database for Standard Reference, Release 28, for liquids, dairy and spices.',
      'The King Arthur Baking ingredient weight chart, for most flours, sugars and nuts.',
      'Tate & Lyle for golden syrup, Red Star Yeast for active dried yeast, The Guardian for flaky salt and DadCooksDinner for coarse salt.',
    ],
  },
  {
    heading: 'Fonts and icons',
    paragraphs: [
      'Bricolage Grotesque © 2022 The Bricolage Grotesque Project Authors. Nunito Sans © 2016 The Nunito Sans Project Authors. Space Grotesk © 2020 The Space Grotesk Project Authors. All are used under the SIL Open Font License 1.1.',
      'Material Design Icons by Pictogrammers, used under the Apache License 2.0.',
    ],
  },
];
