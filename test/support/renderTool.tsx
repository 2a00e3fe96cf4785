import {configureStore} from '@reduxjs/toolkit';
import {act, render} from '@testing-library/react-native';

import {INITIAL_CAMERA_STATE} from '../../camera/control/CameraControl';
import {AppProviders} from '../../components/AppProviders';
import {setCameraState} from '../../store/camera';
import {updateMonitorSettings} from '../../store/monitorSettings';
import {rootReducer} from '../../store/rootReducer';
import {setVideoState} from '../../store/video';
import {setVisibleScreen} from '../../store/visibleScreen';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {FakeVideoSource} from '../fakes/FakeVideoSource';

/** Renders one component of views/tools/ as Monitor would, without a camera link. */
export function renderTool(element, {monitorSettings = {}, camera = {}} = {}) {
  const store = configureStore({reducer: rootReducer, middleware: () => []});
  const services = {...createFakeDevice(), videoSource: new FakeVideoSource()};
  services.videoSource.events.on('state', state =>
    store.dispatch(setVideoState(state)),
  );
  store.dispatch(setVisibleScreen('Monitor'));
  store.dispatch(updateMonitorSettings(monitorSettings));
  store.dispatch(setCameraState({...INITIAL_CAMERA_STATE, ...camera}));
  render(
    <AppProviders store={store} services={services}>
      {element}
    </AppProviders>,
  );
  const dispatchAction = action =>
    act(async () => {
      store.dispatch(action);
    });
  return {store, dispatchAction, ...services};
}
