import type { ExerciseContrasts, ExerciseSound } from '../../exercises/exerciseDefinition';
import { pickRandomItem } from '../../random';

/** The fast rate divided by the slow one, from the easiest level to the hardest. */
const RATE_RATIOS = [2, 1.6, 1.3];
/** The geometric mean of the two rates varies, so that neither can be recognised on its own. */
const MEAN_RATES = [0.95, 1.05, 1.15];

function createExcerpt(rate: number): ExerciseSound {
  return { keys: ['song_excerpt'], volume: 1, rate };
}

export const tempoContrasts: ExerciseContrasts = {
  levelCount: RATE_RATIOS.length,
  createPair(level, random) {
    const meanRate = pickRandomItem(MEAN_RATES, random);
    const factor = Math.sqrt(RATE_RATIOS[level]);
    return { more: createExcerpt(meanRate * factor), less: createExcerpt(meanRate / factor) };
  },
};
