// Usage: npm run assets:audio -- [group…]
// Builds the given groups, or all of them, and then the manifest.
import { buildManifest } from './buildManifest';
import { buildChords } from './instruments/buildChords';
import { buildEffects } from './instruments/buildEffects';
import { buildNotes } from './instruments/buildNotes';
import { buildRace } from './race/buildRace';
import { buildSong } from './song/buildSong';
import { buildNarration } from './voice/buildNarration';

const BUILDERS: Record<string, () => void> = {
  notes: buildNotes,
  chords: buildChords,
  effects: buildEffects,
  race: buildRace,
  narration: buildNarration,
  song: buildSong,
};

function buildAudio(requestedGroups: string[]): void {
  const knownGroups = Object.keys(BUILDERS);
  const unknownGroup = requestedGroups.find((group) => !knownGroups.includes(group));
  if (unknownGroup !== undefined) {
    throw new Error(`Unknown group "${unknownGroup}"; expected one of ${knownGroups.join(', ')}`);
  }
  for (const group of requestedGroups.length > 0 ? requestedGroups : knownGroups) {
    console.log(`Building ${group}`);
    BUILDERS[group]();
  }
  buildManifest();
}

buildAudio(process.argv.slice(2));
