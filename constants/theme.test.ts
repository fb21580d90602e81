import { colors, gradients, tones } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(color: string): number[] {
  return color.match(/\w\w/g)!.map((hex) => parseInt(hex, 16) / 255);
}

/** WCAG relative luminance of `color`, which can be translucent, over `background`. */
function getLuminance(color: string, background: string): number {
  const [, , , alpha = 1] = parseChannels(color);
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const value =
      parseChannels(color)[index]! * alpha + parseChannels(background)[index]! * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

const { primary, attention, danger, ownBubble, messages, roster, incidents, settings } = gradients;
const TEXT_ON_FILLS = [
  [colors.secondary, colors.card],
  [colors.link, colors.card],
  [colors.senderName, colors.card],
  ...Object.values(tones).flatMap((tone) => [
    [tone.text, tone.tint],
    [tone.onFill, tone.fill],
  ]),
  ...[primary, attention].flat().map((fill) => [colors.onBright, fill]),
  ...[danger, ownBubble, messages, roster, incidents, settings]
    .flat()
    .map((fill) => [colors.title, fill]),
] as [string, string][];

// The browser's accessibility check cannot measure text on a gradient.
it.each(TEXT_ON_FILLS)('text %s on fill %s meets WCAG AA', (text, fill) => {
  const luminances = [text, fill].map((color) => getLuminance(color, colors.card) + 0.05);

  expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
