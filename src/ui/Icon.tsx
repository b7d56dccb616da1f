import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { COLOURS } from './tokens';

/** Stroked paths on a 24 × 24 grid. */
const ICON_PATHS = {
  back: 'M19.5 12H5M11 5.5 4.5 12l6.5 6.5',
  close: 'M6 6l12 12M18 6 6 18',
  padlock:
    'M7 10.5h10a2 2 0 0 1 2 2V18a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-5.5a2 2 0 0 1 2-2ZM8 10.5V8a4 4 0 0 1 8 0v2.5M12 14.3v2',
  speech:
    'M7 4.5h10a4 4 0 0 1 4 4v4a4 4 0 0 1-4 4h-5l-4.5 4v-4H7a4 4 0 0 1-4-4v-4a4 4 0 0 1 4-4ZM8.3 9.5v2M12 8v5M15.7 9.5v2',
  hand: 'M9 13V5a1.6 1.6 0 0 1 3.2 0v5l5 1a2.5 2.5 0 0 1 2 2.8l-.6 3.7a4 4 0 0 1-4 3.4h-2.4a4 4 0 0 1-3-1.4L5 14.6a1.5 1.5 0 0 1 2.1-2.1L9 14.2Z',
  ear: 'M4.5 9a6 6 0 0 1 12 0c0 4.5-4.3 5-4.6 8.5a3.2 3.2 0 0 1-6.3.4M13.2 9a2.7 2.7 0 0 0-5.4 0c2 .6 2 3.2 0 4M20 5.5a9 9 0 0 1 0 7.5',
  replay: 'M4.5 12a7.5 7.5 0 1 0 2.6-5.7L4.5 8.7M4.5 4v4.7h4.7',
  forest: 'M12 3 6.5 10h2.7L5 16h14l-4.2-6h2.7ZM12 16v5',
  chevron: 'M9.5 5.5 16 12l-6.5 6.5',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  check: 'M4.5 12.5l5 5 10-11',
  pencil: 'M4 20l1-4.5L16 4.5a2.5 2.5 0 0 1 3.5 3.5l-11 11ZM14 6.5l3.5 3.5',
  trash:
    'M4.5 7h15M9 7V4.5h6V7M6.5 7l.8 11.2a2 2 0 0 0 2 1.8h5.4a2 2 0 0 0 2-1.8L17.5 7M10 11v5M14 11v5',
  note: 'M9 17.5V6l10-2v11.5M9 10l10-2M9 17.5a2.5 2.5 0 1 1-5 0 2.5 2.5 0 0 1 5 0ZM19 15.5a2.5 2.5 0 1 1-5 0 2.5 2.5 0 0 1 5 0Z',
  moon: 'M20 14.5A8.5 8.5 0 1 1 9.5 4 7.5 7.5 0 0 0 20 14.5Z',
  sun: 'M16 12a4 4 0 1 1-8 0 4 4 0 0 1 8 0ZM12 3v1.5M12 19.5V21M3 12h1.5M19.5 12H21M5.6 5.6l1.1 1.1M17.3 17.3l1.1 1.1M18.4 5.6l-1.1 1.1M6.7 17.3l-1.1 1.1',
  book: 'M12 7C10 5 6.5 4.5 3.5 5v13c3-.5 6.5 0 8.5 2 2-2 5.5-2.5 8.5-2V5C17.5 4.5 14 5 12 7ZM12 7v13',
  heart:
    'M12 19.5C7 16 3.5 13 3.5 9.3 3.5 4.5 10 3.3 12 8c2-4.7 8.5-3.5 8.5 1.3C20.5 13 17 16 12 19.5Z',
  information: 'M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0ZM12 11v5.5M12 7.6v.1',
} as const;
export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

export function Icon({ name, size = 24, colour = COLOURS.text }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={colour}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
