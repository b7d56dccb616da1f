import { createSeededRandom } from '../../../test/createSeededRandom';
import {
  addBubble,
  BUBBLE_LIFETIME_MS,
  createBubble,
  isFloating,
  markPopped,
  POP_DURATION_MS,
  SPAWN_INTERVAL_MS,
  type Bubble,
} from './bubbleRules';

const createBubbleAt = (id: number, nowMs: number) => createBubble(id, nowMs, () => 0);
const createBubbles = (count: number) =>
  Array.from({ length: count }, (_, id) => createBubbleAt(id, 0));
const getIds = (bubbles: Bubble[]) => bubbles.map(({ id }) => id);

describe('createBubble', () => {
  it('draws all eight notes in all three sizes', () => {
    const random = createSeededRandom(1);

    const bubbles = Array.from({ length: 300 }, (_, id) => createBubble(id, 0, random));

    expect(new Set(bubbles.map(({ note, size }) => `${note} ${size}`)).size).toBe(24);
  });

  it('draws the last note and size for the largest random number', () => {
    expect(createBubble(1, 0, () => 0.999_999)).toMatchObject({ note: 'C5', size: 'f' });
  });
});

describe('isFloating', () => {
  it('is true until the end of the lifetime', () => {
    const bubble = createBubbleAt(1, 0);

    expect(isFloating(bubble, BUBBLE_LIFETIME_MS - 1)).toBe(true);
    expect(isFloating(bubble, BUBBLE_LIFETIME_MS)).toBe(false);
  });

  it('is false for the popped bubble only', () => {
    const bubbles = markPopped(createBubbles(3), 1, 100);

    expect(bubbles.map((bubble) => isFloating(bubble, 100))).toEqual([true, false, true]);
  });
});

describe('addBubble', () => {
  it('adds an eighth bubble', () => {
    expect(addBubble(createBubbles(7), createBubbleAt(7, 100))).toHaveLength(8);
  });

  it('refuses a ninth bubble', () => {
    expect(getIds(addBubble(createBubbles(8), createBubbleAt(8, 100)))).not.toContain(8);
  });

  it('does not count a bursting bubble', () => {
    const bubbles = markPopped(createBubbles(8), 0, 50);

    expect(getIds(addBubble(bubbles, createBubbleAt(8, 100)))).toContain(8);
  });

  it('keeps a popped bubble until its burst has ended', () => {
    const bubbles = markPopped(createBubbles(1), 0, 0);

    expect(getIds(addBubble(bubbles, createBubbleAt(1, POP_DURATION_MS - 1)))).toEqual([0, 1]);
    expect(getIds(addBubble(bubbles, createBubbleAt(1, POP_DURATION_MS)))).toEqual([1]);
  });

  it('never skips a bubble when none is popped', () => {
    let bubbles: Bubble[] = [];

    for (let id = 0; id < 20; id++) {
      bubbles = addBubble(bubbles, createBubbleAt(id, id * SPAWN_INTERVAL_MS));
    }

    expect(getIds(bubbles)).toEqual([12, 13, 14, 15, 16, 17, 18, 19]);
  });
});
