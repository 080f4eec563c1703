// Draws the launcher icons and splash images into assets/icons: `npm run build:icons`.
import sharp from 'sharp';

const BLUE = '#1D4ED8';
const DARK_THEME_BLUE = '#2563EB';
const OUTPUT_SIZE_PX = 1024;

// Coordinates are dp on the 108 dp adaptive icon canvas, whose safe zone is a 66 dp circle.
const ADAPTIVE_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';
const PAGE_PATH = 'M44 35h15l9 9v26a3 3 0 0 1-3 3H44a3 3 0 0 1-3-3V38a3 3 0 0 1 3-3z';
const PAGE_DETAIL_PATH = 'M47 53h15M47 59h15M47 65h9';
const FOLD_PATH = 'M59 35l9 9h-7a2 2 0 0 1-2-2z';
const FRONT_PAGE_INDEX = 2;

/** Each page behind the front one is smaller, and turned further about the bottom-left corner. */
function createTransform(pageIndex: number): string {
  const depth = FRONT_PAGE_INDEX - pageIndex;
  const rotation = `rotate(${6 - 17 * depth}) scale(${1 - 0.09 * depth})`;
  return `transform="translate(46 69.5) ${rotation} translate(-44 -70)"`;
}

/** Three fanned pages. `gapColor` separates them, and draws the text lines. */
function drawSheaf(pageColors: string[], gapColor: string, foldColor: string): string {
  const pages = pageColors.map(
    (color, index) =>
      `<path d="${PAGE_PATH}" ${createTransform(index)} fill="${color}"
        stroke="${gapColor}" stroke-width="2.6" stroke-linejoin="round" paint-order="stroke"/>`,
  );
  return `${pages.join('')}
    <g ${createTransform(FRONT_PAGE_INDEX)}>
      <path d="${FOLD_PATH}" fill="${foldColor}"/>
      <path d="${PAGE_DETAIL_PATH}" stroke="${gapColor}" stroke-width="2.4" stroke-linecap="round"/>
    </g>`;
}

function drawColorSheaf(backgroundColor: string): string {
  return drawSheaf(['#7CB0FB', '#BFDBFE', '#FFFFFF'], backgroundColor, '#BFDBFE');
}

function drawTile(color: string): string {
  return `<rect x="18" y="18" width="72" height="72" rx="18" fill="${color}"/>${drawColorSheaf(color)}`;
}

/** Themed icons use only the alpha channel, so the gaps are cut out. */
function drawMonochromeSheaf(): string {
  return `<mask id="sheaf">${drawSheaf(['white', 'white', 'white'], 'black', '#666666')}</mask>
    <rect width="108" height="108" fill="white" mask="url(#sheaf)"/>`;
}

async function writeIcon(name: string, viewBox: string, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${OUTPUT_SIZE_PX}"
    height="${OUTPUT_SIZE_PX}" viewBox="${viewBox}">${content}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/icons/${name}.png`);
}

void Promise.all([
  writeIcon('icon', VISIBLE_VIEW_BOX, drawTile(BLUE)),
  writeIcon('adaptive-foreground', ADAPTIVE_VIEW_BOX, drawColorSheaf(BLUE)),
  writeIcon('adaptive-monochrome', ADAPTIVE_VIEW_BOX, drawMonochromeSheaf()),
  writeIcon('splash-dark', VISIBLE_VIEW_BOX, drawTile(DARK_THEME_BLUE)),
]);
