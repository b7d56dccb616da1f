import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { rhythmSprites } from '../../assets/images/rhythm';
import type { SpriteAsset } from '../../assets/spriteAsset';
import { MirroredSprite } from '../../components/MirroredSprite';
import { Sprite } from '../../components/Sprite';
import { getRectStyle } from '../../layout/geometry';
import { computeCourseLine, type CourseLine } from './courseLayout';
import type { LaneLayout } from './rhythmLayout';

/** Hides the seam between a track's two halves. */
const SEAM_OVERLAP = 1;
/** Relative to a track's height. */
const LINE_OFFSET_RATIO = 0.26;

/** The three tracks, which share one start line and one finish line. */
export const Course = memo(function Course({ lanes }: { lanes: LaneLayout[] }): ReactNode {
  const [{ track, runLength }] = lanes;
  const lineOffset = track.height * LINE_OFFSET_RATIO;

  return (
    <>
      {lanes.map((lane) => (
        <Track key={lane.noteValue} track={lane.track} />
      ))}
      <Line asset={rhythmSprites.startLine} line={computeCourseLine(lanes, lineOffset)} />
      <Line
        asset={rhythmSprites.finishLine}
        line={computeCourseLine(lanes, runLength + lineOffset)}
      />
    </>
  );
});

function Track({ track }: Pick<LaneLayout, 'track'>): ReactNode {
  const leftHalf = { ...track, width: track.height * rhythmSprites.track.aspectRatio };
  const rightHalf = { ...leftHalf, x: leftHalf.x + leftHalf.width - SEAM_OVERLAP };
  return (
    <>
      <Sprite asset={rhythmSprites.track} bounds={leftHalf} />
      <MirroredSprite asset={rhythmSprites.track} bounds={rightHalf} />
    </>
  );
}

function Line({ asset, line }: { asset: SpriteAsset; line: CourseLine }): ReactNode {
  return (
    <View style={[getRectStyle(line.bounds), { transform: [{ rotate: `${line.angle}rad` }] }]}>
      <Sprite asset={asset} />
    </View>
  );
}
