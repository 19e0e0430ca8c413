import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

export interface PdfColumn {
  title: string;
  /** Fraction of the page's content width. */
  width: number;
}

// The built-in Helvetica silently drops letters outside Latin-1.
const require = createRequire(import.meta.url);
const FONT_PATHS = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

const TEXT_STYLES = {
  title: { font: 'bold', size: 18, color: '#1A6B1A' },
  heading: { font: 'bold', size: 12, color: '#1C3D1C' },
  columnTitle: { font: 'bold', size: 8, color: '#1C3D1C' },
  body: { font: 'regular', size: 8, color: '#1C3D1C' },
  note: { font: 'regular', size: 8, color: '#4A5C4A' },
};
type TextStyle = keyof typeof TEXT_STYLES;

const RULE_COLOR = '#D9EAD3';
const HEADER_FILL_COLOR = '#E8F5E8';

// In points.
const MARGIN = 36;
const CELL_PADDING = 4;
const LINE_HEIGHT_FACTOR = 1.3;
/** A paragraph or table starts on a new page if less space remains. */
const MIN_BLOCK_HEIGHT = 50;

/**
 * Lays out tables on A4 landscape pages. pdfkit's own tables neither repeat the header row nor
 * continue a row that is taller than a page.
 */
export class PdfWriter {
  private readonly document = new PDFDocument({
    size: 'A4',
    layout: 'landscape',
    margin: 0,
    autoFirstPage: false,
  });
  private readonly footerText: string;
  private columns: PdfColumn[] = [];
  private sectionHeading = '';
  private pageCount = 0;
  private y = MARGIN;

  constructor(footerText: string) {
    this.footerText = footerText;
    this.document.info.Title = footerText;
    for (const [name, path] of Object.entries(FONT_PATHS)) this.document.registerFont(name, path);
    this.addPage();
  }

  /** `heading` is repeated on each page that continues the section. */
  startSection(heading: string): void {
    this.sectionHeading = '';
    this.y += 3 * CELL_PADDING;
    if (this.getRemainingHeight() < 2 * MIN_BLOCK_HEIGHT) this.addPage();
    this.writeParagraph(heading, 'heading');
    this.sectionHeading = heading;
  }

  writeParagraph(text: string, style: TextStyle): void {
    if (this.getRemainingHeight() < MIN_BLOCK_HEIGHT) this.addPage();
    this.y += CELL_PADDING;
    const lineHeight = this.applyStyle(style);
    for (const line of this.wrapText(text, this.getContentWidth())) {
      this.document.text(line, MARGIN, this.y, { lineBreak: false });
      this.y += lineHeight;
    }
  }

  startTable(columns: PdfColumn[]): void {
    if (this.getRemainingHeight() < MIN_BLOCK_HEIGHT) this.addPage();
    this.columns = columns;
    this.y += 2 * CELL_PADDING;
    const height = this.applyStyle('columnTitle') + 2 * CELL_PADDING;
    this.document.rect(MARGIN, this.y, this.getContentWidth(), height).fill(HEADER_FILL_COLOR);
    this.drawCells(
      columns.map(({ title }) => [title]),
      'columnTitle',
    );
  }

  writeRow(cells: string[]): void {
    const lineHeight = this.applyStyle('body');
    const countFittingLines = (): number =>
      Math.floor((this.getRemainingHeight() - 2 * CELL_PADDING) / lineHeight);
    const cellLines = cells.map((text, index) =>
      this.wrapText(text, this.columns[index].width * this.getContentWidth() - 2 * CELL_PADDING),
    );
    while (cellLines.some((lines) => lines.length > 0)) {
      if (cellLines.some((lines) => lines.length > countFittingLines())) {
        this.addPage();
        this.startTable(this.columns);
      }
      const lineCount = countFittingLines();
      this.drawCells(
        cellLines.map((lines) => lines.splice(0, lineCount)),
        'body',
      );
    }
  }

  /** Returns the bytes produced since the last call. */
  readOutput(): Buffer {
    return (this.document.read() as Buffer | null) ?? Buffer.alloc(0);
  }

  /** Ends the document, and returns its remaining bytes. */
  finishDocument(): AsyncIterable<Buffer> {
    this.document.end();
    return this.document as AsyncIterable<Buffer>;
  }

  private getContentWidth(): number {
    return this.document.page.width - 2 * MARGIN;
  }

  private getRemainingHeight(): number {
    return this.document.page.height - MARGIN - this.y;
  }

  /** Returns the line height of `style`. */
  private applyStyle(style: TextStyle): number {
    const { font, size, color } = TEXT_STYLES[style];
    this.document.font(font).fontSize(size).fillColor(color);
    return size * LINE_HEIGHT_FACTOR;
  }

  private addPage(): void {
    this.document.addPage();
    this.pageCount++;
    this.applyStyle('note');
    const footerY = this.document.page.height - MARGIN + 2 * CELL_PADDING;
    this.document.text(`${this.footerText} · page ${this.pageCount}`, MARGIN, footerY, {
      lineBreak: false,
    });
    this.y = MARGIN;
    if (this.sectionHeading) this.writeParagraph(`${this.sectionHeading} (continued)`, 'heading');
  }

  /** Breaks at spaces, and between the characters of a word that is wider than `maxWidth`. */
  private wrapText(text: string, maxWidth: number): string[] {
    const fitsWidth = (candidate: string): boolean =>
      this.document.widthOfString(candidate.trimEnd()) <= maxWidth;
    return text
      .replaceAll('\t', ' ')
      .split(/\r\n|\r|\n/)
      .flatMap((paragraph) => {
        if (fitsWidth(paragraph)) return [paragraph];
        const tokens = paragraph
          .split(/(?<= )/)
          .flatMap((word) => (fitsWidth(word) ? [word] : [...word]));
        const lines = [''];
        for (const token of tokens) {
          if (fitsWidth(lines[lines.length - 1] + token)) lines[lines.length - 1] += token;
          else lines.push(token);
        }
        return lines;
      });
  }

  private drawCells(cellLines: string[][], style: TextStyle): void {
    const lineHeight = this.applyStyle(style);
    let x = MARGIN;
    cellLines.forEach((lines, columnIndex) => {
      lines.forEach((line, lineIndex) => {
        if (line)
          this.document.text(
            line,
            x + CELL_PADDING,
            this.y + CELL_PADDING + lineIndex * lineHeight,
            { lineBreak: false },
          );
      });
      x += this.columns[columnIndex].width * this.getContentWidth();
    });
    this.y += Math.max(...cellLines.map((lines) => lines.length)) * lineHeight + 2 * CELL_PADDING;
    this.document.moveTo(MARGIN, this.y).lineTo(x, this.y).lineWidth(0.5).stroke(RULE_COLOR);
  }
}
