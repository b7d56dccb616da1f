export const BIRD_COLOURS = ['red', 'orange', 'yellow', 'green', 'blue'] as const;
export type BirdColour = (typeof BIRD_COLOURS)[number];

export const ANIMALS = ['bear', 'spider', 'owl', 'toad', 'hare', 'bird'] as const;
export type Animal = (typeof ANIMALS)[number];

/** The bird's colour on Launch and in guest play. */
export const DEFAULT_BIRD_COLOUR: BirdColour = 'blue';

export interface ChildProfile {
  id: string;
  name: string;
  birdColour: BirdColour;
  avatarAnimal: Animal;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
}
