// Renders the PNG files that app.config.ts names from assets/icons/mark.svg.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

interface Icon {
  fileName: string;
  widthPixels: number;
  /** The width of the mark's canvas as a fraction of the icon's. */
  markScale: number;
  markColor: string;
  background: { color: string; cornerRadius: number } | null;
}

const ICON_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const CANVAS_SIZE = 1024;
const ACCENT = '#FFD43B';
const SOFT_BLACK = '#222222';
const SQUARE = { color: ACCENT, cornerRadius: 0 };
const ROUNDED_SQUARE = { color: ACCENT, cornerRadius: 230 };

const ICONS: Icon[] = [
  { fileName: 'icon.png', widthPixels: 1024, markScale: 1, markColor: SOFT_BLACK, background: SQUARE },
  { fileName: 'icon-dark.png', widthPixels: 1024, markScale: 1, markColor: ACCENT, background: null },
  // Android masks all but a circle of 61% of an adaptive icon. A themed icon uses only the alpha channel of this file.
  { fileName: 'adaptive-icon.png', widthPixels: 1024, markScale: 0.64, markColor: SOFT_BLACK, background: null },
  { fileName: 'splash.png', widthPixels: 512, markScale: 1, markColor: SOFT_BLACK, background: ROUNDED_SQUARE },
  { fileName: 'favicon.png', widthPixels: 96, markScale: 1.15, markColor: SOFT_BLACK, background: ROUNDED_SQUARE },
];

function createIconSvg({ markScale, markColor, background }: Icon, markSvg: string): string {
  const markOffset = (CANVAS_SIZE * (1 - markScale)) / 2;
  const backgroundSvg =
    background && `<rect width="100%" height="100%" rx="${background.cornerRadius}" fill="${background.color}" />`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    ${backgroundSvg ?? ''}
    <g color="${markColor}" transform="translate(${markOffset} ${markOffset}) scale(${markScale})">${markSvg}</g>
  </svg>`;
}

const markSvg = readFileSync(path.join(ICON_DIRECTORY, 'mark.svg'), 'utf8');
for (const icon of ICONS) {
  const renderer = new Resvg(createIconSvg(icon, markSvg), { fitTo: { mode: 'width', value: icon.widthPixels } });
  writeFileSync(path.join(ICON_DIRECTORY, icon.fileName), renderer.render().asPng());
  console.log(`Wrote assets/icons/${icon.fileName}`);
}
