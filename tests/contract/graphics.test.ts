import { loadNodeGraphics } from '@/dev/node/graphics';

async function layOutText(text, family) {
  const { Skia, loadFonts } = await loadNodeGraphics();
  const { provider, fallbackFamilies } = await loadFonts();
  const paragraph = Skia.ParagraphBuilder.Make({}, provider)
    .pushStyle({ fontFamilies: [family, ...fallbackFamilies], fontSize: 40 })
    .addText(text)
    .build();
  paragraph.layout(10_000);
  return paragraph;
}

test('loadFonts returns the same value each time', async () => {
  const { loadFonts } = await loadNodeGraphics();

  expect(await loadFonts()).toBe(await loadFonts());
});

test('each bundled family is a font of its own', async () => {
  const families = ['Inter', 'Inter Bold', 'Dancing Script', 'Great Vibes', 'Caveat'];

  const paragraphs = await Promise.all(families.map((family) => layOutText('Signature', family)));

  const widths = new Set(paragraphs.map((paragraph) => paragraph.getLongestLine()));
  expect(widths.size).toBe(families.length);
});

test.each(['Черновик', 'مسودة', 'प्रारूप', '草稿'])('a fallback has glyphs for %s', async (text) => {
  const paragraph = await layOutText(text, 'Dancing Script');

  // Only CanvasKit's own paragraph reports missing glyphs.
  expect(paragraph.ref.unresolvedCodepoints()).toEqual([]);
});
