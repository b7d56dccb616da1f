import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings, useStoreActions } from '../../context/storeHooks';
import { IconTile } from '../../ui/IconTile';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useVolumeSample } from './useVolumeSample';
import { VolumeRow } from './VolumeRow';

export function SoundSection(): ReactNode {
  const { t } = useTranslation();
  const { narrationOn, musicVolume, ambientVolume } = useSettings();
  const { updateSettings } = useStoreActions();
  const playSample = useVolumeSample();

  return (
    <Section heading={t('parents.sound.heading')}>
      <RowGroup>
        <SwitchRow
          testID="narration-switch"
          leading={<IconTile icon="speech" tint="amber" />}
          title={t('parents.sound.narration')}
          help={t(narrationOn ? 'parents.sound.narrationOnHelp' : 'parents.sound.narrationOffHelp')}
          isOn={narrationOn}
          onChange={(isOn) => updateSettings({ narrationOn: isOn })}
        />
        <VolumeRow
          testID="music-volume"
          icon="note"
          tint="pond"
          title={t('parents.sound.musicVolume')}
          help={t('parents.sound.musicVolumeHelp')}
          volume={musicVolume}
          onChange={(volume) => {
            playSample('chord_C', volume);
            updateSettings({ musicVolume: volume });
          }}
        />
        <VolumeRow
          testID="ambient-volume"
          icon="forest"
          tint="fern"
          title={t('parents.sound.ambientVolume')}
          help={t('parents.sound.ambientVolumeHelp')}
          volume={ambientVolume}
          onChange={(volume) => {
            playSample('ambient_forest', volume);
            updateSettings({ ambientVolume: volume });
          }}
        />
      </RowGroup>
    </Section>
  );
}
