import type { AnnotationPoint } from '@/services/api/schema';

import { estimateTextWidthEm } from '../support/textWidth';

import type { Size } from './annotationShapes';

const FONT_SIZE_RATIO = 0.046;
const LINE_HEIGHT_EM = 1.3;
const BASELINE_EM = 1;
const HORIZONTAL_PADDING_EM = 0.85;
const VERTICAL_PADDING_EM = 0.4;
const MAX_LINE_WIDTH_EM = 16;

export interface LabelLayout {
  box: AnnotationPoint & Size;
  fontSize: number;
  /** `x` is the line's center and `y` its baseline. */
  lines: (AnnotationPoint & { text: string })[];
}

function wrapText(text: string): string[] {
  // A word that is wider than a line breaks between its characters.
  const segments = text
    .split(/(?= )/)
    .flatMap((word) => (estimateTextWidthEm(word) > MAX_LINE_WIDTH_EM ? [...word] : [word]));
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (estimateTextWidthEm(line + segment) > MAX_LINE_WIDTH_EM) {
      lines.push(line);
      line = segment.trimStart();
    } else {
      line += segment;
    }
  }
  return [...lines, line];
}

function centerWithin(center: number, length: number, containerLength: number): number {
  return Math.max(0, Math.min(containerLength - length, center - length / 2));
}

/** Centers the label on `center`, in layer coordinates, and moves it to stay inside the image. */
export function layOutLabel(text: string, center: AnnotationPoint, size: Size): LabelLayout {
  const fontSize = Math.min(size.width, size.height) * FONT_SIZE_RATIO;
  const lines = wrapText(text);
  const width =
    (Math.max(...lines.map(estimateTextWidthEm)) + 2 * HORIZONTAL_PADDING_EM) * fontSize;
  const height = (lines.length * LINE_HEIGHT_EM + 2 * VERTICAL_PADDING_EM) * fontSize;
  const x = centerWithin(center.x * size.width, width, size.width);
  const y = centerWithin(center.y * size.height, height, size.height);
  return {
    box: { x, y, width, height },
    fontSize,
    lines: lines.map((line, index) => ({
      text: line,
      x: x + width / 2,
      y: y + (VERTICAL_PADDING_EM + BASELINE_EM + index * LINE_HEIGHT_EM) * fontSize,
    })),
  };
}
