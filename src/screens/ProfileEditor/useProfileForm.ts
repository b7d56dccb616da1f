import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { ProfileFields } from '../../context/Store';
import { useProfiles, useStoreActions } from '../../context/storeHooks';
import {
  ANIMALS,
  BIRD_COLOURS,
  DEFAULT_BIRD_COLOUR,
  type ChildProfile,
} from '../../profiles/childProfile';
import { parseProfileName, type NameError } from '../../profiles/profileName';

interface ProfileForm {
  fields: ProfileFields;
  /** The name before any edit. */
  initialName: string;
  hasChanges: boolean;
  /** A name that is too long is an error at once; an empty one only after a submission. */
  nameError: NameError | undefined;
  changeFields(changes: Partial<ProfileFields>): void;
  submitForm(): Promise<'saved' | 'invalid' | 'failed'>;
}

/** Preselects a colour that no other child has, so that siblings can tell their tiles apart. */
function createNewFields(profiles: readonly ChildProfile[]): ProfileFields {
  const unusedColour = [DEFAULT_BIRD_COLOUR, ...BIRD_COLOURS].find((colour) =>
    profiles.every(({ birdColour }) => birdColour !== colour),
  );
  return {
    id: createUuid(),
    name: '',
    birdColour: unusedColour ?? DEFAULT_BIRD_COLOUR,
    avatarAnimal: ANIMALS[profiles.length % ANIMALS.length],
  };
}

/** The id is fixed when the form opens, so repeated submissions write the same profile. */
export function useProfileForm(profileId: string | undefined): ProfileForm {
  const profiles = useProfiles();
  const { saveProfile } = useStoreActions();
  const [initialFields] = useState(
    () => profiles.find(({ id }) => id === profileId) ?? createNewFields(profiles),
  );
  const [fields, setFields] = useState(initialFields);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsedName = parseProfileName(fields.name);
  const isErrorShown = !parsedName.ok && (wasSubmitted || parsedName.error === 'tooLong');

  return {
    fields,
    initialName: initialFields.name,
    hasChanges:
      fields.name !== initialFields.name ||
      fields.birdColour !== initialFields.birdColour ||
      fields.avatarAnimal !== initialFields.avatarAnimal,
    nameError: isErrorShown ? parsedName.error : undefined,
    changeFields: (changes) => setFields((current) => ({ ...current, ...changes })),
    async submitForm() {
      setWasSubmitted(true);
      if (!parsedName.ok) return 'invalid';
      return (await saveProfile({ ...fields, name: parsedName.name })) ? 'saved' : 'failed';
    },
  };
}
