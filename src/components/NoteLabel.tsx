import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTE_COLOURS } from '../music/noteColours';
import type { Note } from '../music/notes';
import { WordLabel } from './WordLabel';

/** A note's name, in its colour. */
export function NoteLabel({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { tint, ink } = NOTE_COLOURS[note];
  return <WordLabel text={t(`music.notes.${note}`)} surfaceColour={tint} inkColour={ink} />;
}
