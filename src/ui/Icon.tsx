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
