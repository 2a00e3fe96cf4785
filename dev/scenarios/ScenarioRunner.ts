import {CAMERA_SCENARIOS} from './cameraScenarios';
import {CONNECT_SCENARIOS} from './connectScenarios';
import {LINK_SCENARIOS} from './linkScenarios';
import {PHONE_SCENARIOS} from './phoneScenarios';
import type {Scenario, ScenarioContext} from './Scenario';

/** The one table behind both the panel and the `scenario` URL parameter. */
export const SCENARIO_GROUPS = [
  {title: 'Camera', scenarios: CAMERA_SCENARIOS},
  {title: 'Connecting', scenarios: CONNECT_SCENARIOS},
  {title: 'Link and video', scenarios: LINK_SCENARIOS},
  {title: 'Phone', scenarios: PHONE_SCENARIOS},
];

const SCENARIOS = SCENARIO_GROUPS.flatMap(group => group.scenarios);

export function getScenario(id: string): Scenario {
  const scenario = SCENARIOS.find(candidate => candidate.id === id);
  if (!scenario) {
    const ids = SCENARIOS.map(candidate => candidate.id).join(', ');
    throw new Error(`Unknown scenario "${id}". Expected one of: ${ids}`);
  }
  return scenario;
}

export class ScenarioRunner {
  activeIds: readonly string[] = [];

  constructor(
    private readonly context: ScenarioContext,
    private readonly onChange: () => void,
  ) {}

  applyScenario(id: string, isActive: boolean = true): void {
    const scenario = getScenario(id);
    scenario.apply(this.context, isActive);
    if (scenario.isEvent) {
      return;
    }
    const otherIds = this.activeIds.filter(otherId => otherId !== id);
    if (!isActive) {
      // Another active scenario may override a field that has just been reset.
      otherIds.forEach(otherId =>
        getScenario(otherId).apply(this.context, true),
      );
    }
    this.activeIds = isActive ? [...otherIds, id] : otherIds;
    this.onChange();
  }
}
