import {CAMERA_MODELS, type CameraModel} from '../camera/types';
import type {Scenario} from './scenarios/Scenario';
import {getScenario} from './scenarios/ScenarioRunner';

const START_SCREENS = ['connect', 'monitor'] as const;

export interface PreviewOptions {
  /** Null starts as a phone does. */
  start: (typeof START_SCREENS)[number] | null;
  /** Null puts every model in range. */
  model: CameraModel | null;
  scenarios: Scenario[];
}

/** Makes "Pocket 4 Pro", "pocket-4-pro" and "pocket4pro" equal. */
function normalizeChoice(text: string): string {
  return text.toLowerCase().replace(/[ -]/g, '');
}

function parseChoice<Choice extends string>(
  parameters: URLSearchParams,
  name: string,
  choices: readonly Choice[],
): Choice | null {
  const value = parameters.get(name);
  if (!value) {
    return null;
  }
  const choice = choices.find(
    candidate => normalizeChoice(candidate) === normalizeChoice(value),
  );
  if (!choice) {
    throw new Error(
      `Unknown ${name} "${value}". Expected one of: ${choices.join(', ')}`,
    );
  }
  return choice;
}

export function parsePreviewOptions(query: string): PreviewOptions {
  const parameters = new URLSearchParams(query);
  const start = parseChoice(parameters, 'start', START_SCREENS);
  // Tests use `start`. A still scene keeps their pictures equal and is drawn only once.
  const defaultIds = start ? [] : ['moving-subject'];
  const ids = parameters.has('scenario')
    ? parameters.getAll('scenario').flatMap(list => list.split(','))
    : defaultIds;
  return {
    start,
    model: parseChoice(parameters, 'model', CAMERA_MODELS),
    scenarios: ids.filter(id => id !== '').map(getScenario),
  };
}
