import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { PressableRow, RowContent } from './Row';
import { COLOURS } from './tokens';

interface LinkRowProps {
  leading: ReactNode;
  title: string;
  help: string;
  onPress(): void;
  testID: string;
}

/** A row that opens another screen. */
export function LinkRow({ onPress, testID, ...content }: LinkRowProps): ReactNode {
  return (
    <PressableRow testID={testID} onPress={onPress}>
      <RowContent {...content} trailing={<Icon name="chevron" colour={COLOURS.outline} />} />
    </PressableRow>
  );
}
