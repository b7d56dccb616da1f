export type SoundKind = 'note' | 'chord' | 'song' | 'narration' | 'ambient' | 'sfx';

/** A bundled sound. Its key in `SOUND_MANIFEST` is its file name without the extension. */
export interface SoundAsset {
  /** Metro's module id of the file. */
  file: number;
  kind: SoundKind;
  durationMs: number;
}
