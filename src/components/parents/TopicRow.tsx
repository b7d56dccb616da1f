import type { ReactNode } from 'react';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row, RowContent } from '../../ui/Row';
import type { TintName } from '../../ui/tokens';

interface TopicRowProps {
  icon: IconName;
  tint: TintName;
  title: string;
  help?: string;
  children: ReactNode;
}

/** A row of reading matter: an icon and a title above full-width text. */
export function TopicRow({ icon, tint, title, help, children }: TopicRowProps): ReactNode {
  return (
    <Row>
      <RowContent leading={<IconTile icon={icon} tint={tint} />} title={title} help={help} />
      {children}
    </Row>
  );
}
