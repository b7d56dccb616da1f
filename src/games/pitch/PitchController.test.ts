import { openSoundPlayer } from '../../../test/openSoundPlayer';
import { WINDOW_SIZES } from '../../../test/windowSizes';
import { getCentre } from '../../layout/geometry';
import { computeSceneFrame } from '../../layout/sceneFrame';
import type { Pointer } from '../../touch/pointerTracker';
import { CHORD_PREVIEW_VOLUME, PitchController, type PitchConcept } from './PitchController';
import { computePitchLayout, getStepCentre } from './pitchLayout';

const [windowSize] = WINDOW_SIZES;
const layout = computePitchLayout(computeSceneFrame(windowSize, windowSize.insets));

function createGame() {
  const { engine: audioEngine, soundPlayer } = openSoundPlayer();
  const concepts: PitchConcept[] = [];
  const controller = new PitchController({
    soundPlayer,
    onChordSelected: () => {},
    onWebPlayed: () => {},
    onConcept: (concept) => concepts.push(concept),
  });
  const getSettledSteps = (): number[] => {
    jest.runAllTimers();
    return controller.spiders.map((spider) => spider.getStep());
  };
  return { controller, audioEngine, concepts, getSettledSteps };
}

function createPointer(id: number, spiderIndex: number, step: number): Pointer {
  return { id, ...getStepCentre(layout, spiderIndex, step) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('spiders', () => {
  it('start on C4, E4 and G4', () => {
    expect(createGame().getSettledSteps()).toEqual([0, 2, 4]);
  });

  it('sound their note on touch-down', () => {
    const { controller, audioEngine } = createGame();
    controller.handlePointerDown(createPointer(0, 1, 2), layout);
    expect(audioEngine.getPlayedKeys()).toEqual(['spider_E4']);
  });

  it('do not jump when grabbed off centre', () => {
    const { controller, getSettledSteps } = createGame();
    controller.handlePointerDown(createPointer(0, 1, 3), layout);
    controller.handlePointerMove(createPointer(0, 1, 3.1), layout);
    expect(getSettledSteps()).toEqual([0, 2, 4]);
  });

  it('keep following a finger that strays onto another thread', () => {
    const { controller, getSettledSteps } = createGame();
    controller.handlePointerDown(createPointer(0, 0, 0), layout);
    controller.handlePointerMove(createPointer(0, 2, 6), layout);
    expect(getSettledSteps()).toEqual([6, 2, 4]);
  });

  it('move at once under several fingers', () => {
    const { controller, getSettledSteps } = createGame();
    controller.handlePointerDown(createPointer(0, 0, 0), layout);
    controller.handlePointerDown(createPointer(1, 2, 4), layout);
    controller.handlePointerMove(createPointer(0, 0, 7), layout);
    controller.handlePointerMove(createPointer(1, 2, 1), layout);
    expect(getSettledSteps()).toEqual([7, 2, 1]);
  });

  it('follow the latest of two fingers', () => {
    const { controller, getSettledSteps } = createGame();
    controller.handlePointerDown(createPointer(0, 0, 0), layout);
    controller.handlePointerDown(createPointer(1, 0, 0), layout);
    controller.handlePointerMove(createPointer(1, 0, 3), layout);
    controller.handlePointerMove(createPointer(0, 0, 7), layout);
    expect(getSettledSteps()).toEqual([3, 2, 4]);
  });

  it('climb to a tap on their thread', () => {
    const { controller, getSettledSteps } = createGame();
    controller.handlePointerDown(createPointer(0, 0, 6), layout);
    controller.handlePointerEnd(createPointer(0, 0, 6));
    expect(getSettledSteps()).toEqual([6, 2, 4]);
  });
});

describe('the web', () => {
  it('plays C by default', () => {
    const { controller, audioEngine } = createGame();
    controller.handlePointerDown({ id: 0, ...getCentre(layout.web) }, layout);
    expect(audioEngine.voices).toMatchObject([{ key: 'chord_C', volume: 1 }]);
  });

  it('moves the spiders to the notes of the selected chord', () => {
    const { controller, getSettledSteps } = createGame();
    controller.selectChord('G');
    controller.playWeb();
    expect(getSettledSteps()).toEqual([1, 4, 6]);
  });

  it('leaves a held spider under its finger', () => {
    const { controller, getSettledSteps } = createGame();
    controller.handlePointerDown(createPointer(0, 1, 2), layout);
    controller.selectChord('G');
    controller.playWeb();
    expect(getSettledSteps()).toEqual([1, 2, 6]);
  });
});

describe('a chord button', () => {
  it('previews its chord softly', () => {
    const { controller, audioEngine } = createGame();
    controller.handlePointerDown({ id: 0, ...getCentre(layout.chordButtons[3]) }, layout);
    expect(audioEngine.voices).toMatchObject([{ key: 'chord_Am', volume: CHORD_PREVIEW_VOLUME }]);
  });

  it('stops the previous chord', () => {
    const { controller, audioEngine } = createGame();
    controller.playWeb();
    controller.selectChord('F');
    expect(audioEngine.getPlayingKeys()).toEqual(['chord_F']);
  });
});

describe('concepts', () => {
  it.each([
    [7, ['high']],
    [0, ['low']],
    [6, []],
  ])('for a climb to step %d are %j', (step, expectedConcepts) => {
    const { controller, concepts } = createGame();
    controller.spiders[1].sendToStep(step);
    jest.runAllTimers();
    expect(concepts).toEqual(expectedConcepts);
  });

  it('for the web are the chord alone, although a spider joins it on the bottom step', () => {
    const { controller, concepts } = createGame();
    controller.playWeb();
    expect(concepts).toEqual(['chord']);
  });
});
