import {Canvas} from '@shopify/react-native-skia';
import type {FC} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {useServices} from '../../services/ServicesContext';
import {useAppSelector} from '../../store/hooks';
import {selectMonitorSettings} from '../../store/monitorSettings';
import {selectPictureSize} from '../../store/video';
import type {PictureTransform} from '../monitor/live-view/pictureTransform';
import {PictureDrawing} from './picture/PictureDrawing';

/** Fills its parent with the live picture and the aids that are drawn on it. */
export const PictureCanvas: FC<{transform: PictureTransform}> = ({
  transform,
}) => {
  const {videoSource} = useServices();
  const streamSize = useAppSelector(selectPictureSize);
  const settings = useAppSelector(selectMonitorSettings);

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      {/* On the default P3 canvas, iOS would convert the levels before the shader measures them. */}
      <Canvas colorSpace="srgb" style={styles.canvas}>
        {streamSize && (
          <PictureDrawing
            frame={videoSource.frame}
            streamSize={streamSize}
            transform={transform}
            settings={settings}
            pixelRatio={PixelRatio.get()}
          />
        )}
      </Canvas>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {pointerEvents: 'none'},
  canvas: {flex: 1},
});
