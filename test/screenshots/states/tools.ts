import {getButton, openMonitor} from '../../e2e/support/preview';
import {setCameraPose, toggleTools} from '../../e2e/support/tools';
import type {ScreenState} from '../ScreenState';
import {scrollToHeading} from '../scrollToHeading';

const WINDOW_POSE = {pan: -35};
const CHART_POSE = {pan: 50, zoom: 2};

function createToolState(
  name: string,
  tools: string[],
  pose = {},
): ScreenState {
  return {
    name: `tools-${name}`,
    async openState(page) {
      await openMonitor(page);
      await setCameraPose(page, pose);
      await toggleTools(page, ...tools);
    },
  };
}

function createSheetState(
  name: string,
  tools: string[],
  section: string,
  query = '',
): ScreenState {
  return {
    name: `tools-${name}`,
    isMainState: true,
    async openState(page) {
      await openMonitor(page, query);
      await toggleTools(page, ...tools);
      await getButton(page, 'Tools').tap();
    },
    refreshState: page => scrollToHeading(page, section),
  };
}

export const states: ScreenState[] = [
  createSheetState('sheet', ['Waveform', 'False color', 'Zebra'], 'Scopes'),
  createSheetState('sheet-log-note', ['Zebra'], 'Exposure', 'scenario=d-log2'),
  createSheetState('sheet-focus', ['Focus peaking', 'Grid'], 'Focus'),
  createToolState('waveform', ['Waveform'], WINDOW_POSE),
  createToolState('histogram', ['Histogram'], WINDOW_POSE),
  createToolState('vectorscope', ['Vectorscope'], CHART_POSE),
  createToolState('zebra', ['Zebra'], WINDOW_POSE),
  createToolState('false-color', ['False color'], WINDOW_POSE),
  createToolState('peaking', ['Focus peaking']),
  createToolState('focus-check', ['Focus check']),
  createToolState('grid', ['Grid']),
];
