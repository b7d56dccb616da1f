import type { ChildProfile } from '../src/profiles/childProfile';

export function createProfile(overrides: Partial<ChildProfile> = {}): ChildProfile {
  return {
    id: 'profile-1',
    name: 'Léa',
    birdColour: 'blue',
    avatarAnimal: 'owl',
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    ...overrides,
  };
}
