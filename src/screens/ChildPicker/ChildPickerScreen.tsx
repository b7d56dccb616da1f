import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { ChildScreen } from '../../components/ChildScreen';
import { GladeBackdrop } from '../../components/Glade/GladeBackdrop';
import { Ribbon } from '../../components/Glade/Ribbon';
import { Instructions } from '../../components/Instructions';
import { PadlockButton } from '../../components/PadlockButton';
import { findHintPoint } from '../../components/SnapScroll/findHintPoint';
import { PressFeedback } from '../../components/SnapScroll/PressFeedback';
import { SnapScrollView } from '../../components/SnapScroll/SnapScrollView';
import { useSnapScroll } from '../../components/SnapScroll/useSnapScroll';
import { TouchTarget } from '../../components/TouchTarget';
import { useSceneFrame } from '../../components/useSceneFrame';
import { useProfiles, useSettings } from '../../context/storeHooks';
import { useHintGesture } from '../../guidance/GuidanceContext';
import { useStartPlaying } from '../../navigation/useStartPlaying';
import { computePickerCaptionArea, computePickerLayout } from './pickerLayout';
import { PlayerTile } from './PlayerTile';

export function ChildPickerScreen(): ReactNode {
  const frame = useSceneFrame();
  return (
    <ChildScreen testID="screen-child-picker" captionArea={computePickerCaptionArea(frame)}>
      <ChildPickerScene />
    </ChildScreen>
  );
}

function ChildPickerScene(): ReactNode {
  const { t } = useTranslation();
  const frame = useSceneFrame();
  const profiles = useProfiles();
  const { lastProfileId } = useSettings();
  const startPlaying = useStartPlaying();

  // The guest's tile follows the profiles'.
  const players = [...profiles, null];
  const markedIndex = profiles.findIndex(({ id }) => id === lastProfileId);
  const { title, tiles, contentWidth, snapOffsets } = computePickerLayout(frame, players.length);
  const scroll = useSnapScroll(snapOffsets, tiles[Math.max(0, markedIndex)].snapIndex);
  const pressedIndex = useSharedValue<number | null>(null);
  const selectTile = (index: number): void => startPlaying(players[index]?.id ?? null);
  useHintGesture(() => [[findHintPoint(tiles, scroll.offset.get(), frame)]]);

  return (
    <>
      <GladeBackdrop />
      <Ribbon text={t('forest.pickerTitle')} bounds={title} />
      <SnapScrollView
        scroll={scroll}
        contentWidth={contentWidth}
        targets={tiles}
        pressedIndex={pressedIndex}
        onSelect={selectTile}
      >
        {players.map((profile, index) => {
          const name = profile?.name ?? t('forest.guest');
          const isMarked = index === markedIndex;
          const { bounds } = tiles[index];
          return (
            <TouchTarget
              key={profile?.id ?? 'guest'}
              testID={profile ? `profile-tile-${index}` : 'guest-tile'}
              label={isMarked ? t('forest.lastProfile', { name }) : name}
              bounds={bounds}
              onActivate={() => selectTile(index)}
            >
              <PressFeedback targetIndex={index} pressedIndex={pressedIndex}>
                <PlayerTile
                  name={name}
                  profile={profile}
                  isMarked={isMarked}
                  width={bounds.width}
                />
              </PressFeedback>
            </TouchTarget>
          );
        })}
      </SnapScrollView>
      <PadlockButton bounds={frame.secondaryButton} />
      <Instructions instructionLine="narr_picker_instruction" />
    </>
  );
}
