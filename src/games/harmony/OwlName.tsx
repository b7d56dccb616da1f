import { memo, type ReactNode } from 'react';
import { NoteLabel } from '../../components/NoteLabel';
import { createCentredRect } from '../../layout/geometry';
import { FadingView } from './FadingView';
import type { OwlLayout } from './harmonyLayout';

/** Wider than any note's label. */
const AREA_SIZE = 96;

interface OwlNameProps {
  owl: OwlLayout;
  isSinging: boolean;
}

/** The name of an owl's note, shown while it sounds. */
export const OwlName = memo(function OwlName({ owl, isSinging }: OwlNameProps): ReactNode {
  return (
    <FadingView bounds={createCentredRect(owl.label, AREA_SIZE)} isVisible={isSinging}>
      <NoteLabel note={owl.note} />
    </FadingView>
  );
});
