import { WINDOW_SIZES } from '../../../test/windowSizes';
import { getCentre } from '../../layout/geometry';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { TOUCH_TOLERANCE } from '../../layout/touchTargets';
import { findPitchTarget } from './findPitchTarget';
import { computePitchLayout, getSpiderBounds } from './pitchLayout';

const [portraitSize] = WINDOW_SIZES;
const layout = computePitchLayout(computeSceneFrame(portraitSize, portraitSize.insets));
const [firstThread, middleThread] = layout.threads;
const threadTopOverWeb = { x: getCentre(middleThread).x, y: middleThread.y + 1 };

describe('findPitchTarget', () => {
  it('prefers a spider to its thread and to the web', () => {
    const target = findPitchTarget(layout, [0, 7, 0], threadTopOverWeb);
    expect(target).toMatchObject({ kind: 'spider', index: 1 });
  });

  it('prefers a thread to the web', () => {
    const target = findPitchTarget(layout, [0, 0, 0], threadTopOverWeb);
    expect(target).toMatchObject({ kind: 'thread', index: 1 });
  });

  it('finds the web between two threads', () => {
    const point = { ...threadTopOverWeb, x: middleThread.x - 1 };
    expect(findPitchTarget(layout, [0, 0, 0], point)?.kind).toBe('web');
  });

  it('gives a near miss to the nearest target', () => {
    const spider = getSpiderBounds(layout, 0, 0);
    const point = { x: spider.x + spider.width + 1, y: getCentre(spider).y };
    expect(findPitchTarget(layout, [0, 7, 7], point)).toMatchObject({ kind: 'spider', index: 0 });
  });

  it('finds nothing beyond the tolerance', () => {
    const point = { x: firstThread.x, y: layout.webTouchArea.y - TOUCH_TOLERANCE - 1 };
    expect(findPitchTarget(layout, [0, 0, 0], point)).toBeUndefined();
  });
});
