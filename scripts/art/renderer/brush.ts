import { type Attributes, readNumber } from './attributes';

export interface Brush {
  /** 1 replaces the pigment below and 0 adds to it. */
  hidingPower: number;
  /** Strength of the dark rim where the wash dries. */
  edgeDarkening: number;
  /** Log-amplitude of the low-frequency variation in density. */
  densityVariation: number;
  backrunStrength: number;
  granulation: number;
  /** 0 is solid, and 1 leaves about half of the paper unpainted. */
  dryBrush: number;
  /** Blurs the whole edge, as wet-in-wet paint does. */
  blurRadius: number;
  /** Blurs some stretches of the edge and leaves the others hard. */
  edgeBlurRadius: number;
  /** In pixels. */
  edgeDisplacement: number;
  /** Lightens the top-left side of a shape that has a shade colour. */
  highlightStrength: number;
}

const BASE_BRUSH: Brush = {
  hidingPower: 1,
  edgeDarkening: 0,
  densityVariation: 0,
  backrunStrength: 0,
  granulation: 0.06,
  dryBrush: 0,
  blurRadius: 0,
  edgeBlurRadius: 0,
  edgeDisplacement: 0.7,
  highlightStrength: 0,
};

export const BRUSHES: Readonly<Record<string, Brush>> = {
  wash: {
    ...BASE_BRUSH,
    edgeDarkening: 0.55,
    densityVariation: 0.2,
    backrunStrength: 0.65,
    highlightStrength: 0.55,
  },
  glaze: {
    ...BASE_BRUSH,
    hidingPower: 0,
    edgeDarkening: 0.55,
    densityVariation: 0.28,
    backrunStrength: 0.4,
    granulation: 0.08,
    edgeDisplacement: 0.9,
  },
  wet: {
    ...BASE_BRUSH,
    densityVariation: 0.15,
    backrunStrength: 0.25,
    blurRadius: 10,
    edgeDisplacement: 1,
  },
  gouache: {
    ...BASE_BRUSH,
    edgeDarkening: 0.1,
    densityVariation: 0.05,
    granulation: 0.03,
    edgeDisplacement: 0.4,
  },
  pencil: {
    ...BASE_BRUSH,
    hidingPower: 0.8,
    densityVariation: 0.16,
    granulation: 0.12,
    dryBrush: 0.15,
  },
};

/** Returns the element's brush with its overrides, and with radii converted to pixels. */
export function readBrush(attributes: Attributes, pixelsPerUnit: number): Brush {
  const name = attributes.class ?? (attributes.fill === 'none' ? 'pencil' : 'wash');
  const brush = BRUSHES[name];
  if (!brush) throw new Error(`class="${name}" is not one of ${Object.keys(BRUSHES).join(', ')}.`);
  return {
    hidingPower: readNumber(attributes, 'data-hiding-power', brush.hidingPower),
    edgeDarkening: readNumber(attributes, 'data-edge-darkening', brush.edgeDarkening),
    densityVariation: readNumber(attributes, 'data-density-variation', brush.densityVariation),
    backrunStrength: readNumber(attributes, 'data-backrun-strength', brush.backrunStrength),
    granulation: readNumber(attributes, 'data-granulation', brush.granulation),
    dryBrush: readNumber(attributes, 'data-dry-brush', brush.dryBrush),
    blurRadius: readNumber(attributes, 'data-blur-radius', brush.blurRadius) * pixelsPerUnit,
    edgeBlurRadius:
      readNumber(attributes, 'data-edge-blur-radius', brush.edgeBlurRadius) * pixelsPerUnit,
    edgeDisplacement: readNumber(attributes, 'data-edge-displacement', brush.edgeDisplacement),
    highlightStrength: readNumber(attributes, 'data-highlight-strength', brush.highlightStrength),
  };
}

/** Whether the brush is wet enough for pigment to pool along its edge. */
export function hasPooling(brush: Brush): boolean {
  return brush.edgeDarkening > 0.2;
}
