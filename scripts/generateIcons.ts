/** Renders the icons and the splash image in assets/images from assets/icon.svg. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

interface IconVariant {
  fileName: string;
  /** The size of the artwork relative to the image. */
  scale: number;
  /** CSS that overrides the attributes in icon.svg. */
  stylesheet: string;
  /** Uses the artwork as a luminance mask, so that black becomes transparent. */
  isMask?: boolean;
}

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE = 1024;

/** Keeps the cup inside the 66 dp safe circle of Android's 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.58;

const NO_BACKGROUND = '#background { display: none }';
const CUP_ONLY = '#background, #shadow, #interior { display: none }';
const SILHOUETTE = `${CUP_ONLY} #contents { fill: white } #graduations { stroke: black }`;

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', scale: 1, stylesheet: '' },
  { fileName: 'icon-dark.png', scale: 1, stylesheet: CUP_ONLY },
  { fileName: 'adaptive-foreground.png', scale: ADAPTIVE_SCALE, stylesheet: NO_BACKGROUND },
  {
    fileName: 'adaptive-monochrome.png',
    scale: ADAPTIVE_SCALE,
    stylesheet: SILHOUETTE,
    isMask: true,
  },
  { fileName: 'splash.png', scale: 1, stylesheet: NO_BACKGROUND },
  { fileName: 'splash-dark.png', scale: 1, stylesheet: CUP_ONLY },
];

function composeSvg(artwork: string, { scale, stylesheet, isMask }: IconVariant): string {
  const margin = (IMAGE_SIZE * (1 - scale)) / 2;
  const scaledArtwork = `<g transform="translate(${margin} ${margin}) scale(${scale})">${artwork}</g>`;
  const content = isMask
    ? `<mask id="mask">${scaledArtwork}</mask>
       <rect width="100%" height="100%" fill="white" mask="url(#mask)" />`
    : scaledArtwork;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
    <style>${stylesheet}</style>${content}
  </svg>`;
}

const artwork = readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
for (const variant of VARIANTS) {
  const png = new Resvg(composeSvg(artwork, variant)).render().asPng();
  writeFileSync(path.join(ASSETS_DIRECTORY, 'images', variant.fileName), png);
  console.log(`Wrote assets/images/${variant.fileName}`);
}
