import { AnnotationFlags, PDFBool, type PDFDocument, PDFName, rgb } from 'pdf-lib';

import { watermarkDocument } from '@/lib/features/watermark/watermarkDocument';
import { renderPagePixels } from '@/tests/support/inspectPdf';
import { getPixelColor } from '@/tests/support/pixels';
import { createTestContext, openTextPdf } from '@/tests/support/testLibrary';

const SPEC = { text: 'I', opacity: 1, size: 'S', angle: 'horizontal' } as const;
const FIELD_BOUNDS = { x: 20, y: 60, width: 160, height: 160 };
const BESIDE_MARK = { x: 0.2, y: 0.4 };
const ON_MARK = { x: 0.5, y: 0.5 };
const YELLOW = [255, 255, 0, 255];
const WHITE = [255, 255, 255, 255];

/** Watermarks a page with one yellow text field, and returns the copy's pixels. */
async function renderWatermarkedField(editWidget, rotation = 0) {
  const context = await createTestContext();
  const source = await openTextPdf(context, {
    pages: [{ sizePt: [200, 280], rotation }],
    customize(pdf: PDFDocument) {
      const form = pdf.getForm();
      const field = form.createTextField('notes');
      field.addToPage(pdf.getPage(0), { ...FIELD_BOUNDS, backgroundColor: rgb(1, 1, 0) });
      // Saving would otherwise add the appearance again.
      form.updateFieldAppearances = () => undefined;
      editWidget(field.acroField.getWidgets()[0], form.acroForm.dict);
    },
  });
  const copy = await watermarkDocument(context, source, SPEC);
  return renderPagePixels(copy.filePath);
}

const keepAppearance = () => undefined;
const deleteAppearance = (widget) => widget.dict.delete(PDFName.of('AP'));
const requestAppearances = (_widget, form) => form.set(PDFName.of('NeedAppearances'), PDFBool.True);

describe.each([
  ['with an appearance', keepAppearance],
  ['without an appearance', deleteAppearance],
  ['in a form with NeedAppearances', requestAppearances],
])('a field %s', (_description, editWidget) => {
  test('keeps its background', async () => {
    const pixels = await renderWatermarkedField(editWidget);

    expect(getPixelColor(pixels, BESIDE_MARK)).toEqual(YELLOW);
  });

  test('shows the mark', async () => {
    const [red] = getPixelColor(await renderWatermarkedField(editWidget), ON_MARK);

    expect(red).toBeCloseTo(128, -1);
  });
});

test('a background stays with its field on a rotated page', async () => {
  const pixels = await renderWatermarkedField(deleteAppearance, 90);

  expect(getPixelColor(pixels, { x: 0.3, y: 0.2 })).toEqual(YELLOW);
  expect(getPixelColor(pixels, { x: 0.15, y: 0.2 })).toEqual(WHITE);
});

test('the background of a hidden field stays hidden', async () => {
  const pixels = await renderWatermarkedField((widget) => {
    deleteAppearance(widget);
    widget.setFlag(AnnotationFlags.Hidden);
  });

  expect(getPixelColor(pixels, BESIDE_MARK)).toEqual(WHITE);
});
