import type {FC} from 'react';

import {useAppSelector} from '../../store/hooks';
import {selectIsEvMode} from '../../store/monitor';
import {PRESET_SLOTS} from '../../store/presets';
import {Joystick} from './arc/Joystick';
import {PoseColumn} from './arc/PoseColumn';
import {RecallButton} from './arc/RecallButton';
import {StoreButton} from './arc/StoreButton';
import {ZoomRocker} from './arc/ZoomRocker';
import {EvBackdrop} from './ev/EvBackdrop';
import {EvControls} from './ev/EvControls';
import {ExposureReadouts} from './exposure/ExposureReadouts';
import type {ControlLayout} from './layout/types';

export const MonitorControls: FC<{layout: ControlLayout}> = ({layout}) => {
  const {arc, evButton, exposureReadouts, poseColumn} = layout;
  const isEvMode = useAppSelector(selectIsEvMode);

  return (
    <>
      {isEvMode && <EvBackdrop />}
      <ExposureReadouts rect={exposureReadouts} />
      <EvControls buttonRect={evButton} panelRect={arc.evPanel} />
      {poseColumn && <PoseColumn rect={poseColumn} />}
      {!isEvMode && <ZoomRocker rect={arc.rocker} />}
      {!isEvMode && <Joystick rect={arc.joystick} />}
      {/* Native hit areas are square. Where two corners meet, a touch must recall, not overwrite. */}
      {PRESET_SLOTS.map(slot => (
        <StoreButton key={slot} slot={slot} rect={arc.storeButtons[slot]} />
      ))}
      {PRESET_SLOTS.map(slot => (
        <RecallButton key={slot} slot={slot} rect={arc.recallButtons[slot]} />
      ))}
    </>
  );
};
