import type { ReactNode } from 'react';
import type { RevealedOptionProps } from '../../exercises/exerciseDefinition';
import { GroupPicture } from './GroupPicture';
import { classifyGroup } from './harmonyRules';

export function RevealedOwls({ sound }: RevealedOptionProps): ReactNode {
  return <GroupPicture group={classifyGroup(sound.keys.length)} />;
}
