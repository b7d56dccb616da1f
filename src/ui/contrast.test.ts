import { NOTE_COLOURS } from '../music/noteColours';
import { COLOURS, TINTS } from './tokens';

/** Relative luminance, as WCAG 2.2 defines it. */
function computeLuminance(hexColour: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hexColour.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(first: string, second: string) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = [COLOURS.page, COLOURS.paper, COLOURS.recess];

const TEXT_PAIRS = [
  ...SURFACES.map((surface) => [COLOURS.text, surface]),
  ...SURFACES.map((surface) => [COLOURS.secondaryText, surface]),
  [COLOURS.primary, COLOURS.paper],
  [COLOURS.onPrimary, COLOURS.primary],
  [COLOURS.text, COLOURS.accent],
  ...Object.values(TINTS).map(({ ink, surface }) => [ink, surface]),
  ...Object.values(NOTE_COLOURS).map(({ ink, tint }) => [ink, tint]),
];

it.each(TEXT_PAIRS)('text %s on %s has a contrast of 4.5 or more', (ink, surface) => {
  expect(computeContrastRatio(ink, surface)).toBeGreaterThanOrEqual(4.5);
});

it.each(SURFACES)('the outline of a control on %s has a contrast of 3 or more', (surface) => {
  expect(computeContrastRatio(COLOURS.outline, surface)).toBeGreaterThanOrEqual(3);
});
