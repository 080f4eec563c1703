import { PDFDocument, PDFName, PDFString } from 'pdf-lib';

import { readPageTexts, renderPagePixels } from '@/tests/support/inspectPdf';
import { createLeakPdf, hasSecret, SECRET, SECRET_RECT } from '@/tests/support/leakFixtures';
import { DOCUMENT_LEAK_KINDS, PAGE_LEAK_KINDS } from '@/tests/support/leakKinds';
import { findChangedRect } from '@/tests/support/pixels';
import { createTestContext, openFixture } from '@/tests/support/testLibrary';

import { redactDocument } from './redactDocument';

async function redactSecretPage(bytes, terms = []) {
  const context = await createTestContext();
  const source = await openFixture(context, bytes);
  const { document } = await redactDocument(context, source, {
    marks: [{ pageIndex: 1, rect: SECRET_RECT }],
    terms: terms.map((text) => ({ text, exemptPageIndexes: [] })),
  });
  return { sourcePath: source.path, copyPath: document.filePath };
}

async function findKeptPageChange({ sourcePath, copyPath }) {
  const options = { pageIndex: 0, dpi: 24 };
  const before = await renderPagePixels(sourcePath, options);
  return findChangedRect(before, await renderPagePixels(copyPath, options));
}

test.each(Object.entries({ ...PAGE_LEAK_KINDS, ...DOCUMENT_LEAK_KINDS }))(
  'redactDocument removes the secret from %s without changing the other page',
  async (_kind, addLeak) => {
    const paths = await redactSecretPage(await createLeakPdf(addLeak));

    expect(hasSecret(paths.copyPath)).toBe(false);
    expect(await findKeptPageChange(paths)).toBeNull();
  },
);

test('hasSecret finds the secret in a file that is not redacted', async () => {
  const { sourcePath } = await redactSecretPage(await createLeakPdf(() => undefined));

  expect(hasSecret(sourcePath)).toBe(true);
});

test('redactDocument drops a superseded revision of an unmarked page', async () => {
  let contentRef;
  const original = await createLeakPdf((fixture) => {
    contentRef = fixture.addStream(`% ${SECRET}`);
    fixture.keptPage.node.addContentStream(contentRef);
  });
  const { context } = await PDFDocument.load(original);
  const previousOffset = /startxref\s+(\d+)/.exec(Buffer.from(original).toString('latin1'))[1];
  const object = `\n${contentRef.objectNumber} 0 obj <</Length 0>> stream\n\nendstream endobj\n`;
  const update = `${object}xref\n${contentRef.objectNumber} 1
${String(original.length + 1).padStart(10, '0')} 00000 n \ntrailer
<</Size ${context.largestObjectNumber + 3}/Root ${context.trailerInfo.Root}/Prev ${previousOffset}>>
startxref\n${original.length + object.length}\n%%EOF\n`;

  const { copyPath } = await redactSecretPage(Buffer.concat([original, Buffer.from(update)]));

  expect(hasSecret(copyPath)).toBe(false);
});

test('redactDocument rasterises the other half of a split spread', async () => {
  const bytes = await createLeakPdf(({ keptPage, secretPage }) => {
    for (const key of [PDFName.Contents, PDFName.Resources]) {
      keptPage.node.set(key, secretPage.node.get(key));
    }
    keptPage.setCropBox(400, 0, 195, 842);
  });

  const { copyPath } = await redactSecretPage(bytes);

  expect(hasSecret(copyPath)).toBe(false);
});

test('redactDocument rasterises the other half when each has its own copy of the content', async () => {
  const bytes = await createLeakPdf((fixture) => {
    for (const page of [fixture.keptPage, fixture.secretPage]) {
      const Resources = { XObject: { Spread: fixture.addTextForm() } };
      const XObject = { Content: fixture.addForm('1 0 0 1 72 764 cm /Spread Do', { Resources }) };
      fixture.setEntries(page.ref, {
        Contents: fixture.addStream('/Content Do'),
        Resources: { XObject },
      });
    }
    fixture.keptPage.setCropBox(400, 0, 195, 842);
  });

  const { copyPath } = await redactSecretPage(bytes);

  expect(hasSecret(copyPath)).toBe(false);
});

test.each([
  ['the address of a link', { Subtype: 'Link', A: { S: 'URI', URI: PDFString.of(`a?${SECRET}`) } }],
  ['the author of a note', { Subtype: 'Text', T: PDFString.of(SECRET) }],
  ['the default value of a field', { Subtype: 'Widget', FT: 'Tx', DV: PDFString.of(SECRET) }],
])('redactDocument removes a term from %s on an unmarked page', async (_kind, entries) => {
  const bytes = await createLeakPdf((fixture) => fixture.addAnnotation(fixture.keptPage, entries));

  const { copyPath } = await redactSecretPage(bytes, ['secret 4410']);

  expect(hasSecret(copyPath)).toBe(false);
});

test('redactDocument keeps a hidden layer hidden', async () => {
  const bytes = await createLeakPdf((fixture) => {
    const layer = fixture.addDict({ Type: 'OCG', Name: PDFString.of('Draft') });
    fixture.setCatalogEntries({ OCProperties: { OCGs: [layer], D: { OFF: [layer] } } });
    const content = '/OC /L BDC 0 0 300 300 re f EMC';
    fixture.addResource(fixture.keptPage, 'Properties', 'L', layer, content);
  });

  expect(await findKeptPageChange(await redactSecretPage(bytes))).toBeNull();
});

test('redactDocument keeps the font of a field that the viewer lays out', async () => {
  const bytes = await createLeakPdf((fixture) => {
    const Bold = fixture.addDict({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Courier-Bold' });
    const widget = fixture.addAnnotation(fixture.keptPage, { Subtype: 'Widget' });
    const field = { FT: 'Tx', V: PDFString.of('Public'), DA: PDFString.of('/Bold 24 Tf 0 g') };
    fixture.setAcroForm([fixture.addParentField([widget], field)], {
      NeedAppearances: true,
      DR: { Font: { Bold } },
    });
  });

  expect(await findKeptPageChange(await redactSecretPage(bytes))).toBeNull();
});

test('redactDocument keeps a page resource that only a form without resources names', async () => {
  const bytes = await createLeakPdf((fixture) => {
    fixture.addResource(fixture.keptPage, 'XObject', 'Inner', fixture.addTextForm('Inherited'));
    fixture.addResource(fixture.keptPage, 'XObject', 'X', fixture.addForm('/Inner Do'), '/X Do');
  });

  const { copyPath } = await redactSecretPage(bytes);

  expect((await readPageTexts(copyPath))[0]).toContain('Inherited');
});

test('redactDocument accepts a form that paints itself', async () => {
  const bytes = await createLeakPdf((fixture) => {
    const form = fixture.addForm('/Self Do');
    fixture.setEntries(form, { Resources: { XObject: { Self: form, A: fixture.addTextForm() } } });
    fixture.addResource(fixture.keptPage, 'XObject', 'Self', form, '/Self Do');
  });

  expect(hasSecret((await redactSecretPage(bytes)).copyPath)).toBe(false);
});
