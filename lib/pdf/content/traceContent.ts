import { PDFStream, type PDFDict } from 'pdf-lib';

import type { PixelSize } from '@/lib/model/geometry';
import type { JobControl } from '@/lib/model/job';
import { assertWithinLimit } from '@/lib/pdf/limits';
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '@/lib/pdf/matrix';
import { getDict, getName, getNumber, getNumbers, getStream } from '@/lib/pdf/objects';
import type { PdfPage } from '@/lib/pdf/pdfFile';
import { parseName } from '@/lib/pdf/syntax/parseObject';

import { getInlineImageValue } from './findInlineImageEnd';
import { getContentStreams, readContent } from './readContent';
import { visitOperations } from './visitOperations';

export interface PaintedImage extends PixelSize {
  /** Maps the unit square to the page's user space. */
  matrix: Matrix;
  hasSoftMask: boolean;
}

interface ContentListener {
  onImage(image: PaintedImage): void;
  onText(isInvisible: boolean): void;
}

interface GraphicsState {
  matrix: Matrix;
  isTextInvisible: boolean;
}

const TEXT_SHOWING_OPERATORS = new Set(['Tj', 'TJ', "'", '"']);
const INVISIBLE_TEXT_MODE = 3;

/** Reports the images and text that a page paints, in order, also inside form XObjects. */
export async function traceContent(
  page: PdfPage,
  control: JobControl,
  listener: ContentListener,
): Promise<void> {
  const openForms = new Set<PDFStream>();
  const contentByForm = new Map<PDFStream, string>();
  let formCount = 0;
  let tracedSizeBytes = 0;

  async function traceForm(
    form: PDFStream,
    parentResources: PDFDict | undefined,
    state: GraphicsState,
  ): Promise<void> {
    if (openForms.has(form)) return;
    assertWithinLimit('nestingDepth', openForms.add(form).size);
    assertWithinLimit('formCount', ++formCount);
    await control.yieldControl();
    const content = contentByForm.get(form) ?? (await readContent([form], control));
    contentByForm.set(form, content);
    const resources = getDict(form.dict, 'Resources') ?? parentResources;
    await traceOperations(
      content,
      resources,
      transformState(state, getNumbers(form.dict, 'Matrix')),
    );
    openForms.delete(form);
  }

  function traceXObject(
    nameToken: string,
    resources: PDFDict | undefined,
    state: GraphicsState,
  ): Promise<void> | void {
    const xObject = getDict(resources, 'XObject')?.lookup(parseName(nameToken));
    if (!(xObject instanceof PDFStream)) return;
    const subtype = getName(xObject.dict, 'Subtype');
    if (subtype === 'Form') return traceForm(xObject, resources, state);
    if (subtype !== 'Image') return;
    listener.onImage({
      widthPx: getNumber(xObject.dict, 'Width') ?? 0,
      heightPx: getNumber(xObject.dict, 'Height') ?? 0,
      matrix: state.matrix,
      hasSoftMask: getStream(xObject.dict, 'SMask') !== undefined,
    });
  }

  function traceOperations(
    content: string,
    resources: PDFDict | undefined,
    initialState: GraphicsState,
  ): Promise<void> {
    tracedSizeBytes += content.length;
    assertWithinLimit('decodedSizeBytes', tracedSizeBytes);
    const savedStates: GraphicsState[] = [];
    let state = initialState;
    return visitOperations(content, control, (operator, operands) => {
      if (operator === 'q') savedStates.push(state);
      else if (operator === 'Q') state = savedStates.pop() ?? state;
      else if (operator === 'cm') state = transformState(state, operands.slice(-6).map(Number));
      else if (operator === 'Tr') {
        state = { ...state, isTextInvisible: Number(operands[0]) === INVISIBLE_TEXT_MODE };
      } else if (TEXT_SHOWING_OPERATORS.has(operator)) listener.onText(state.isTextInvisible);
      else if (operator === 'BI') listener.onImage(getInlineImage(operands, state.matrix));
      else if (operator === 'Do') return traceXObject(operands[0] ?? '', resources, state);
    });
  }

  const content = await readContent(getContentStreams(page), control);
  const initialState = { matrix: IDENTITY_MATRIX, isTextInvisible: false };
  await traceOperations(content, getDict(page.node, 'Resources'), initialState);
}

function transformState(state: GraphicsState, numbers: number[]): GraphicsState {
  if (numbers.length !== 6 || numbers.some(Number.isNaN)) return state;
  return { ...state, matrix: multiplyMatrices(numbers as Matrix, state.matrix) };
}

function getInlineImage(tokens: string[], matrix: Matrix): PaintedImage {
  return {
    widthPx: Number(getInlineImageValue(tokens, '/W', '/Width')) || 0,
    heightPx: Number(getInlineImageValue(tokens, '/H', '/Height')) || 0,
    matrix,
    hasSoftMask: false,
  };
}
