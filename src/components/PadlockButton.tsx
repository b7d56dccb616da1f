import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rect } from '../layout/geometry';
import { useChildNavigation } from '../navigation/useChildNavigation';
import { RoundButton } from '../ui/RoundButton';

export function PadlockButton({ bounds }: { bounds: Rect }): ReactNode {
  const { t } = useTranslation();
  const { openGate } = useChildNavigation();
  return (
    <RoundButton
      testID="padlock-button"
      label={t('common.parentArea')}
      icon="padlock"
      bounds={bounds}
      onTap={openGate}
    />
  );
}
