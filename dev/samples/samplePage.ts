// The layout of a sample page, which becomes either a PDF page or an image. Units are points from
// the top-left corner.

export interface TextBlock {
  text: string;
  xPt: number;
  /** The baseline. */
  yPt: number;
  sizePt: number;
  color: string;
  isBold?: boolean;
  isRightAligned?: boolean;
}

interface FilledBox {
  xPt: number;
  yPt: number;
  widthPt: number;
  heightPt: number;
  color: string;
}

export interface SamplePage {
  widthPt: number;
  heightPt: number;
  texts: TextBlock[];
  boxes: FilledBox[];
}

type TextStyle = Partial<Omit<TextBlock, 'text' | 'yPt'>>;

export const MUTED_COLOR = '#5B6472';
const INK_COLOR = '#1B2230';
const RULE_COLOR = '#D3D8E0';
/** A generous average width of a character, in font sizes. */
const CHARACTER_WIDTH_RATIO = 0.49;

function wrapText(text: string, maxLineLength: number): string[] {
  const lines = text.match(new RegExp(`\\S.{0,${maxLineLength - 1}}(?=\\s|$)`, 'g'));
  return lines ?? [];
}

/** Lays content out from the top of a page downwards. */
export class PageBuilder implements SamplePage {
  readonly texts: TextBlock[] = [];
  readonly boxes: FilledBox[] = [];
  private yPt: number;

  constructor(
    readonly widthPt = 595,
    readonly heightPt = 842,
    private readonly marginPt = 60,
  ) {
    this.yPt = marginPt;
  }

  addSpace(heightPt: number): this {
    this.yPt += heightPt;
    return this;
  }

  addLine(text: string, style: TextStyle = {}): this {
    this.addSpace((style.sizePt ?? 11) * 1.5);
    return this.placeText(text, style);
  }

  addParagraph(text: string, sizePt = 11, widthRatio = 1): this {
    const characterWidthPt = sizePt * CHARACTER_WIDTH_RATIO * widthRatio;
    const maxLineLength = Math.floor(this.getContentWidthPt() / characterWidthPt);
    wrapText(text, maxLineLength).forEach((line) => this.addLine(line, { sizePt }));
    return this.addSpace(sizePt * 0.8);
  }

  /** Adds a line with `label` at the left margin and `value` at the right one. */
  addRow(label: string, value: string, style: TextStyle = {}): this {
    const valueStyle = { ...style, xPt: this.widthPt - this.marginPt, isRightAligned: true };
    return this.addLine(label, style).placeText(value, valueStyle);
  }

  addRule(color = RULE_COLOR, heightPt = 0.7): this {
    const widthPt = this.getContentWidthPt();
    this.boxes.push({ xPt: this.marginPt, yPt: this.yPt + 8, widthPt, heightPt, color });
    return this.addSpace(10 + heightPt);
  }

  /** Fills the top of the page with a coloured band that holds the sender's name. */
  addLetterhead(name: string, subtitle: string, color: string): this {
    this.boxes.push({ xPt: 0, yPt: 0, widthPt: this.widthPt, heightPt: 112, color });
    this.yPt = 24;
    this.addLine(name, { sizePt: 24, isBold: true, color: '#FFFFFF' });
    return this.addSpace(4).addLine(subtitle, { color: '#FFFFFF' }).addSpace(56);
  }

  addFooter(label: string, value: string): this {
    this.yPt = this.heightPt - this.marginPt - 10;
    return this.addRule().addRow(label, value, { sizePt: 8.5, color: MUTED_COLOR });
  }

  /** Adds text on the current line. */
  placeText(text: string, style: TextStyle): this {
    const defaults = { xPt: this.marginPt, sizePt: 11, color: INK_COLOR };
    this.texts.push({ ...defaults, ...style, text, yPt: this.yPt });
    return this;
  }

  private getContentWidthPt(): number {
    return this.widthPt - 2 * this.marginPt;
  }
}
