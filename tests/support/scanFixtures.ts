import { loadNodeGraphics } from '@/dev/node/graphics';
import { drawPageImage } from '@/dev/samples/pageImage';
import { PageBuilder } from '@/dev/samples/samplePage';

export const NOTE_TEXT = 'The deposit is returned within thirty days.';

/** A square page of `lines`, with the fewest pixels that pass the quality gate. */
export function layOutNote(lines = [NOTE_TEXT]) {
  const page = new PageBuilder(400, 400);
  for (const line of lines) page.addLine(line);
  return page;
}

export async function createNoteImage(page = layOutNote()) {
  return drawPageImage(await loadNodeGraphics(), page, { widthPx: 1000 });
}
