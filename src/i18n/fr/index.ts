import common from './common.json';
import dynamics from './dynamics.json';
import exercise from './exercise.json';
import forest from './forest.json';
import guide from './guide.json';
import harmony from './harmony.json';
import memory from './memory.json';
import music from './music.json';
import narration from './narration.json';
import parents from './parents.json';
import pitch from './pitch.json';
import rhythm from './rhythm.json';
import tempo from './tempo.json';

export const fr = {
  common,
  dynamics,
  exercise,
  forest,
  guide,
  harmony,
  memory,
  music,
  narration,
  parents,
  pitch,
  rhythm,
  tempo,
};
