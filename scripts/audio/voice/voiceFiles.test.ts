import { readFileSync } from 'node:fs';

import narration from '../../../src/i18n/fr/narration.json';
import { getSoundPath, listSoundFiles } from '../soundFiles';
import { computeHash, identifyRecording, readVoiceSources, type VoiceSource } from './voiceFiles';

const MAX_CAPTION_LENGTH = 64;

describe('the committed narration', () => {
  const lines = Object.entries(narration);

  it('has one file per line of text', () => {
    const fileKeys = listSoundFiles()
      .map(({ key }) => key)
      .filter((key) => key.startsWith('narr_'));

    expect(new Set(fileKeys)).toEqual(new Set(Object.keys(narration)));
  });

  it('has no file that is older than its text', () => {
    const sources = readVoiceSources();

    const staleLines = lines.filter(([key, text]) => sources[key]?.textHash !== computeHash(text));

    expect(staleLines).toEqual([]);
  });

  it('has no file that changed since the manifest was built', () => {
    const sources = readVoiceSources();

    const changedKeys = Object.keys(narration).filter(
      (key) => sources[key]?.fileHash !== computeHash(readFileSync(getSoundPath(key, 'm4a'))),
    );

    expect(changedKeys).toEqual([]);
  });

  it('has no line that is too long for the caption', () => {
    expect(lines.filter(([, text]) => text.length > MAX_CAPTION_LENGTH)).toEqual([]);
  });
});

describe('identifyRecording', () => {
  const synthetic: VoiceSource = { origin: 'synthetic', textHash: 'text', fileHash: 'file' };
  const recorded: VoiceSource = { ...synthetic, origin: 'recorded' };

  it('lets the generator overwrite its own file', () => {
    expect(
      identifyRecording(synthetic, { textHash: 'new text', fileHash: 'file' }),
    ).toBeUndefined();
  });

  it('protects a file that replaced a synthetic one', () => {
    const hashes = { textHash: 'text', fileHash: 'new file' };

    expect(identifyRecording(synthetic, hashes)).toEqual({ origin: 'recorded', ...hashes });
  });

  it('protects a file that has no stored source', () => {
    expect(identifyRecording(undefined, { textHash: 'text', fileHash: 'file' })).toEqual(recorded);
  });

  it('keeps the old text hash of a recording whose text changed', () => {
    expect(identifyRecording(recorded, { textHash: 'new text', fileHash: 'file' })).toEqual(
      recorded,
    );
  });
});
