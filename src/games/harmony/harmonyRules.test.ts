import { TOUCH_TOLERANCE } from '../../layout/touchTargets';
import {
  classifyGroup,
  countHeldSingingOwls,
  DRAG_HYSTERESIS,
  findTouchedOwl,
} from './harmonyRules';

describe('classifyGroup', () => {
  it.each([
    [1, 'solo'],
    [2, 'duet'],
    [3, 'chord'],
    [4, 'chord'],
  ])('classifies %d owls as a %s', (owlCount, expectedGroup) => {
    expect(classifyGroup(owlCount)).toBe(expectedGroup);
  });
});

describe('countHeldSingingOwls', () => {
  it('ignores an owl that still sounds after its finger has left', () => {
    expect(countHeldSingingOwls(['D4'], ['owl_C4', 'owl_D4'])).toBe(1);
  });

  it('ignores a silent owl under a resting finger', () => {
    expect(countHeldSingingOwls(['C4', 'D4'], ['owl_D4'])).toBe(1);
  });

  it('counts an owl under two fingers once', () => {
    expect(countHeldSingingOwls(['C4', 'C4', 'E4'], ['owl_C4', 'owl_E4'])).toBe(2);
  });
});

describe('findTouchedOwl', () => {
  const leftOwl = { bounds: { x: 0, y: 0, width: 100, height: 100 } };
  const rightOwl = { bounds: { x: 100, y: 0, width: 100, height: 100 } };
  const owls = [leftOwl, rightOwl];

  it('selects the nearest owl for a new finger', () => {
    expect(findTouchedOwl(owls, { x: 101, y: 50 })).toBe(rightOwl);
  });

  it('keeps the current owl while the finger trembles over the boundary', () => {
    expect(findTouchedOwl(owls, { x: 100 + DRAG_HYSTERESIS, y: 50 }, leftOwl)).toBe(leftOwl);
  });

  it('changes owl once the finger is clearly past the boundary', () => {
    expect(findTouchedOwl(owls, { x: 101 + DRAG_HYSTERESIS, y: 50 }, leftOwl)).toBe(rightOwl);
  });

  it('returns no owl once the finger has left the branch', () => {
    const point = { x: 50, y: 101 + TOUCH_TOLERANCE + DRAG_HYSTERESIS };

    expect(findTouchedOwl(owls, point, leftOwl)).toBeUndefined();
  });
});
