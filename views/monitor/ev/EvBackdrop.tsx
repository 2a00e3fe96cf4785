import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {useAppDispatch} from '../../../store/hooks';
import {closePanel} from '../../../store/monitor';
import {TouchArea} from '../touch/TouchArea';

/** Covers the picture but not the controls, so that the tap that ends EV mode does not focus. */
export const EvBackdrop: FC = () => {
  const dispatch = useAppDispatch();
  return (
    <TouchArea
      handlers={{onEnd: () => dispatch(closePanel())}}
      style={StyleSheet.absoluteFill}
    />
  );
};
