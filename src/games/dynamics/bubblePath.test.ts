import { WINDOW_SIZES } from '../../../test/windowSizes';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { TOUCH_TOLERANCE } from '../../layout/touchTargets';
import {
  computeBubbleCentre,
  computeBubblePath,
  findTouchedBubble,
  getInflationCentre,
  INFLATION_DURATION_MS,
} from './bubblePath';
import type { Bubble } from './bubbleRules';
import { computeDynamicsLayout } from './dynamicsLayout';

const windowSize = WINDOW_SIZES[3];
const layout = computeDynamicsLayout(computeSceneFrame(windowSize, windowSize.insets));
const smallBubble: Bubble = { id: 1, note: 'C4', size: 'p', spawnTimeMs: 0, popTimeMs: null };
const largeBubble: Bubble = { ...smallBubble, id: 2, size: 'f' };

describe('computeBubbleCentre', () => {
  it('holds a bubble against the mouth while it inflates', () => {
    const centre = computeBubbleCentre(
      computeBubblePath(layout, smallBubble),
      INFLATION_DURATION_MS,
    );

    expect(centre).toEqual({ x: layout.mouth.x + 32, y: layout.mouth.y });
  });
});

describe('findTouchedBubble', () => {
  it('finds a bubble where it is at the time of the touch', () => {
    const centre = computeBubbleCentre(computeBubblePath(layout, smallBubble), 4000);

    expect(findTouchedBubble(layout, [smallBubble], centre, 4000)).toBe(smallBubble);
    expect(findTouchedBubble(layout, [smallBubble], centre, 0)).toBeUndefined();
  });

  it('accepts a miss of up to 32 pt', () => {
    const limit = { x: layout.mouth.x - TOUCH_TOLERANCE, y: layout.mouth.y };

    expect(findTouchedBubble(layout, [smallBubble], { ...limit, x: limit.x + 1 }, 0)).toBeDefined();
    expect(
      findTouchedBubble(layout, [smallBubble], { ...limit, x: limit.x - 1 }, 0),
    ).toBeUndefined();
  });

  it('selects the nearest centre where two bubbles overlap', () => {
    const point = getInflationCentre(layout, 'p');

    expect(findTouchedBubble(layout, [largeBubble, smallBubble], point, 0)).toBe(smallBubble);
  });

  it('ignores a popped bubble', () => {
    const poppedBubble = { ...smallBubble, popTimeMs: 0 };

    expect(findTouchedBubble(layout, [poppedBubble], layout.mouth, 0)).toBeUndefined();
  });
});
