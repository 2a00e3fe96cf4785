import type {SkImage} from '@shopify/react-native-skia';
import {type FC, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import type {Rect} from '../../../helpers/geometry';
import {colors, DISABLED_OPACITY, radii} from '../../../helpers/theme';
import {scopeColors} from '../../../scopes/palette';
import type {ScopePipeline} from '../../../scopes/pipeline/ScopePipeline';
import type {ScopeKind} from '../../../scopes/ScopeWorker';
import {useAppSelector} from '../../../store/hooks';
import {selectIsPictureFrozen} from '../../../store/video';
import {selectVisibleScreen} from '../../../store/visibleScreen';
import {messages} from '../messages';
import {HistogramPlot} from './HistogramPlot';
import type {ScopePlotProps} from './ScopePlotProps';
import {VectorscopePlot} from './VectorscopePlot';
import {WaveformPlot} from './WaveformPlot';

const BORDER_WIDTH = 1;
const PLOTS: Record<ScopeKind, FC<ScopePlotProps>> = {
  waveform: WaveformPlot,
  histogram: HistogramPlot,
  vectorscope: VectorscopePlot,
};

interface ScopePanelProps {
  kind: ScopeKind;
  rect: Rect;
  pipeline: ScopePipeline;
}

export const ScopePanel: FC<ScopePanelProps> = ({kind, rect, pipeline}) => {
  const isVisible = useAppSelector(selectVisibleScreen) === 'Monitor';
  const isFrozen = useAppSelector(selectIsPictureFrozen);
  const image = useSharedValue<SkImage | null>(null);

  useEffect(
    () => (isVisible ? pipeline.attachOutput(kind, image) : undefined),
    [isVisible, pipeline, kind, image],
  );

  const Plot = PLOTS[kind];
  const {x: left, y: top, width, height} = rect;
  const plotSize = {
    width: width - 2 * BORDER_WIDTH,
    height: height - 2 * BORDER_WIDTH,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={messages.tools[kind]}
      style={[styles.panel, {left, top, width, height}]}>
      <View style={isFrozen && styles.frozen}>
        <Plot size={plotSize} image={image} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    backgroundColor: scopeColors.panel,
    borderColor: colors.overlayBorder,
    borderRadius: radii.scope,
    borderWidth: BORDER_WIDTH,
    pointerEvents: 'none',
  },
  frozen: {opacity: DISABLED_OPACITY},
});
