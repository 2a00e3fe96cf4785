import {type FC, useEffect} from 'react';

import {useBackPress} from '../../../components/useBackPress';
import type {Rect} from '../../../helpers/geometry';
import {
  useAppDispatch,
  useAppSelector,
  useCameraValue,
} from '../../../store/hooks';
import {closePanel, selectIsEvMode} from '../../../store/monitor';
import {useIsFeatureAvailable} from '../useIsFeatureAvailable';
import {EvButton} from './EvButton';
import {EvPanel} from './EvPanel';
import {useEvControl} from './useEvControl';

interface EvControlsProps {
  buttonRect: Rect;
  panelRect: Rect;
}

export const EvControls: FC<EvControlsProps> = ({buttonRect, panelRect}) => {
  const dispatch = useAppDispatch();
  const evControl = useEvControl();
  const isEvMode = useAppSelector(selectIsEvMode);
  const isAvailable = useIsFeatureAvailable('ev');
  const isManualExposure = useCameraValue('exposureMode') === 'manual';

  const mustClose = isEvMode && (!isAvailable || isManualExposure);
  useEffect(() => {
    if (mustClose) {
      dispatch(closePanel());
    }
  }, [dispatch, mustClose]);
  useBackPress(() => dispatch(closePanel()), isEvMode);

  return (
    <>
      <EvButton
        rect={buttonRect}
        evControl={evControl}
        isManualExposure={isManualExposure}
        disabled={!isAvailable}
      />
      {isEvMode && <EvPanel rect={panelRect} evControl={evControl} />}
    </>
  );
};
