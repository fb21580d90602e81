import fc from 'fast-check';

import { layOutLabel } from './labelLayout';
import { MAX_LABEL_LENGTH } from './limits';

const SIZE = { width: 1000, height: 750 };
const CENTER = { x: 0.5, y: 0.5 };

it('centers a label on its point', () => {
  const { box } = layOutLabel('Side C', CENTER, SIZE);

  expect(box.x + box.width / 2).toBeCloseTo(500);
  expect(box.y + box.height / 2).toBeCloseTo(375);
});

it('wraps long text between words', () => {
  const { lines } = layOutLabel('Victim seen at the second floor window on side C', CENTER, SIZE);

  expect(lines.map(({ text }) => text)).toEqual([
    'Victim seen at the second',
    'floor window on side C',
  ]);
});

it('keeps any label inside the image', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const text = fc.string({
    unit: 'binary',
    minLength: 1,
    maxLength: MAX_LABEL_LENGTH,
    size: 'max',
  });

  fc.assert(
    fc.property(text, fraction, fraction, (label, x, y) => {
      const { box } = layOutLabel(label, { x, y }, SIZE);

      expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
      expect(box.x + box.width).toBeLessThan(SIZE.width + 0.001);
      expect(box.y + box.height).toBeLessThan(SIZE.height + 0.001);
    }),
  );
});
