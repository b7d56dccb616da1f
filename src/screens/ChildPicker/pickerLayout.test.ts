import { findLayoutViolations } from '../../../test/findLayoutViolations';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { computeSceneFrame } from '../../layout/sceneFrame';
import { computePickerCaptionArea, computePickerLayout } from './pickerLayout';

const MAX_TILE_COUNT = 31;

describe.each(WINDOW_SIZES)('$name', (windowSize) => {
  const frame = computeSceneFrame(windowSize, windowSize.insets);
  const captionArea = computePickerCaptionArea(frame);

  it('shows three profiles and the guest at once', () => {
    const { tiles } = computePickerLayout(frame, 4);
    const targets = Object.fromEntries(tiles.map(({ bounds }, index) => [`tile${index}`, bounds]));
    expect(findLayoutViolations(frame, targets, captionArea)).toEqual([]);
  });

  it('presents every tile as a valid target, for up to 30 profiles', () => {
    for (let tileCount = 1; tileCount <= MAX_TILE_COUNT; tileCount += 1) {
      const { tiles, snapOffsets } = computePickerLayout(frame, tileCount);
      const violations = tiles.flatMap(({ bounds, snapIndex }) =>
        findLayoutViolations(
          frame,
          { tile: { ...bounds, x: bounds.x - snapOffsets[snapIndex] } },
          captionArea,
        ),
      );
      expect(violations).toEqual([]);
    }
  });

  it('cuts a column at the edge of the window when it scrolls', () => {
    const { tiles } = computePickerLayout(frame, MAX_TILE_COUNT);
    const cutTiles = tiles.filter(
      ({ bounds: { x, width } }) => x < frame.width && x + width > frame.width,
    );
    expect(cutTiles).not.toEqual([]);
  });
});
