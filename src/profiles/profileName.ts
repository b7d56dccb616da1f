/** In code points, which is also how SQLite's `length()` counts. */
export const MAX_NAME_LENGTH = 20;

export type NameError = 'empty' | 'tooLong';
export type ParsedName = { ok: true; name: string } | { ok: false; error: NameError };

/** Pasted text can contain line breaks and tabs; expo-sqlite on iOS truncates a string at NUL. */
const CONTROL_CHARACTERS = /\p{Cc}+/gu;
/** White space, zero-width space, word joiner and direction marks. Joiners belong to the name. */
const OUTER_SPACES = /^[\s\u200B\u200E\u200F\u2060]+|[\s\u200B\u200E\u200F\u2060]+$/g;
const INVISIBLE_NAME = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/** Normalises `input` to NFC and trims it. A name that is too long is rejected, never cut. */
export function parseProfileName(input: string): ParsedName {
  const name = input.normalize('NFC').replace(CONTROL_CHARACTERS, ' ').replace(OUTER_SPACES, '');
  if (INVISIBLE_NAME.test(name)) return { ok: false, error: 'empty' };
  if ([...name].length > MAX_NAME_LENGTH) return { ok: false, error: 'tooLong' };
  return { ok: true, name };
}
