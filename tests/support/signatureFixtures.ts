import type sharp from 'sharp';

import { requirePackage } from '@/dev/node/requirePackage';

const SIGNATURE_PATH = 'M150 260C190 60 260 80 230 240S330 120 350 220 420 150 450 200';

/** A 600 x 400 JPEG of blue ink between x = 150 and 450, on tinted paper that falls into shadow. */
export async function createSignaturePhoto() {
  const createImage: typeof sharp = requirePackage('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400">
    <linearGradient id="paper"><stop stop-color="#E8E0D0"/><stop offset="1" stop-color="#8C867A"/></linearGradient>
    <rect width="600" height="400" fill="url(#paper)"/>
    <path d="${SIGNATURE_PATH}" fill="none" stroke="#1A2460" stroke-width="6" stroke-linecap="round"/>
  </svg>`;
  const photo = createImage(Buffer.from(svg)).withExif({ IFD0: { Make: 'FixtureCamera' } });
  return new Uint8Array(await photo.jpeg().toBuffer());
}
