import { screen } from '@testing-library/react-native';
import { emitTouches } from '../../../test/emitTouches';
import { getTargetBounds } from '../../../test/gameTargets';
import {
  activateElement,
  advanceTime,
  OPENING_LINES_MS,
  renderGame,
} from '../../../test/renderApp';
import { SOUND_MANIFEST } from '../../audio/soundManifest';
import { getCentre } from '../../layout/geometry';
import type { Note } from '../../music/notes';
import type { Pointer } from '../../touch/pointerTracker';

const HOOT_DURATION_MS = SOUND_MANIFEST.owl_C4.durationMs;
const NAMING_DELAY_MS = 2000;

/** Returns one finger on each owl. */
function createPointers(...notes: Note[]): Pointer[] {
  return notes.map((note, id) => ({ id, ...getCentre(getTargetBounds(`owl-${note}`)) }));
}

async function tapOwls(...notes: Note[]): Promise<void> {
  await emitTouches('down', createPointers(...notes));
  await emitTouches('up', createPointers(...notes));
}

function getGarlandIds(): string[] {
  return screen.queryAllByTestId(/^garland-/).map(({ props }) => props.testID);
}

beforeEach(() => jest.useFakeTimers());

describe('the harmony game', () => {
  it('stops the oldest owl when a fifth is pressed', async () => {
    const { audioEngine } = await renderGame('harmony');

    await emitTouches('down', createPointers('C4', 'D4', 'E4', 'F4', 'G4'));

    expect(audioEngine.getPlayingKeys('owl_')).toEqual(['owl_D4', 'owl_E4', 'owl_F4', 'owl_G4']);
  });

  it('plays an owl on which another finger rests', async () => {
    const { audioEngine } = await renderGame('harmony');
    const [restingPointer, tappingPointer] = createPointers('E4', 'E4');
    await emitTouches('down', [restingPointer]);

    await emitTouches('down', [tappingPointer]);

    expect(audioEngine.getPlayedKeys('owl_')).toEqual(['owl_E4', 'owl_E4']);
  });

  it('links the singing owls in the order of the scale', async () => {
    await renderGame('harmony');

    await tapOwls('G4', 'C4', 'E4');

    expect(getGarlandIds()).toEqual(['garland-C4-E4', 'garland-E4-G4']);
  });

  it('unlinks the owls after their notes, even when a sound has failed', async () => {
    const { audioEngine } = await renderGame('harmony');
    audioEngine.failingKeys.add('owl_C4').add('owl_E4');
    await tapOwls('C4', 'E4');

    await advanceTime(HOOT_DURATION_MS);

    expect(getGarlandIds()).toEqual([]);
  });

  it.each<[Note[], string]>([
    [['C4', 'E4'], 'narr_word_together'],
    [['C4', 'E4', 'G4'], 'narr_word_chord'],
  ])('names %j with %s', async (notes, expectedLine) => {
    const { audioEngine } = await renderGame('harmony');
    await advanceTime(OPENING_LINES_MS);

    await tapOwls(...notes);
    await advanceTime(NAMING_DELAY_MS);

    expect(audioEngine.getPlayedKeys('narr_word_')).toEqual([expectedLine]);
  });

  it('does not name owls that were tapped one after the other', async () => {
    const { audioEngine } = await renderGame('harmony');
    await advanceTime(OPENING_LINES_MS);

    await tapOwls('C4');
    await tapOwls('E4');
    await advanceTime(NAMING_DELAY_MS);

    expect(audioEngine.getPlayedKeys('narr_word_')).toEqual([]);
  });

  it.each([
    ['Hibou grand-duc, do grave', 'owl_C4'],
    ['Bébé hibou, do aigu', 'owl_C5'],
  ])('lets a screen reader play "%s"', async (name, expectedKey) => {
    const { audioEngine } = await renderGame('harmony');

    activateElement(screen.getByRole('button', { name }));

    expect(audioEngine.getPlayedKeys('owl_')).toEqual([expectedKey]);
  });
});
