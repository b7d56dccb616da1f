import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { forestGladeSprites } from '../../assets/images/forestGlade';
import { CompanionBird } from '../../components/Bird/CompanionBird';
import { ChildScreen } from '../../components/ChildScreen';
import { GladeBackdrop } from '../../components/Glade/GladeBackdrop';
import { Ribbon } from '../../components/Glade/Ribbon';
import { Instructions } from '../../components/Instructions';
import { PadlockButton } from '../../components/PadlockButton';
import { Sprite } from '../../components/Sprite';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useHintGesture } from '../../guidance/GuidanceContext';
import { getCentre, getRectStyle } from '../../layout/geometry';
import { useStartPlaying } from '../../navigation/useStartPlaying';
import { computeLaunchLayout } from './launchLayout';
import { PlayButton } from './PlayButton';

export function LaunchScreen(): ReactNode {
  return (
    <ChildScreen testID="screen-launch">
      <LaunchScene />
    </ChildScreen>
  );
}

function LaunchScene(): ReactNode {
  const { t } = useTranslation();
  const frame = useSceneFrame();
  const layout = computeLaunchLayout(frame);
  const startPlaying = useStartPlaying();
  useHintGesture(() => [[getCentre(layout.playButton)]]);

  return (
    <>
      <GladeBackdrop />
      <Sprite asset={forestGladeSprites.stump} bounds={layout.stump} />
      <CompanionBird bounds={layout.bird} />
      <View
        accessible
        role="heading"
        aria-label={t('common.appName')}
        style={getRectStyle(layout.title)}
      >
        <Sprite asset={forestGladeSprites.title} />
      </View>
      <Ribbon text={t('forest.subtitle')} bounds={layout.subtitle} />
      <PlayButton bounds={layout.playButton} onTap={() => startPlaying(null)} />
      <PadlockButton bounds={frame.secondaryButton} />
      <Instructions introLine="narr_launch_intro" instructionLine="narr_launch_instruction" />
    </>
  );
}
