import type {FC} from 'react';

import {CAMERA_MODELS, type CameraModel} from '../../camera/types';
import {SCENARIO_GROUPS} from '../scenarios/ScenarioRunner';

interface ScenarioPanelProps {
  model: CameraModel | null;
  activeIds: readonly string[];
  canRotate: boolean;
  onRotate: () => void;
  onSelectModel: (model: CameraModel | null) => void;
  onApplyScenario: (id: string, isActive: boolean) => void;
}

export const ScenarioPanel: FC<ScenarioPanelProps> = ({
  model,
  activeIds,
  canRotate,
  onRotate,
  onSelectModel,
  onApplyScenario,
}) => (
  <aside className="panel">
    <header>
      <img src="/assets/app-icon.svg" alt="" />
      <div>
        <h1>Panbar preview</h1>
        <p>Simulated camera</p>
      </div>
      <button
        disabled={!canRotate}
        title={canRotate ? undefined : 'Orientation is locked in Settings'}
        onClick={onRotate}>
        Rotate
      </button>
    </header>

    <div className="models" role="group" aria-label="Cameras nearby">
      {[null, ...CAMERA_MODELS].map(choice => (
        <button
          key={choice}
          aria-pressed={choice === model}
          onClick={() => onSelectModel(choice)}>
          {choice ?? 'All'}
        </button>
      ))}
    </div>

    {SCENARIO_GROUPS.map(({title, scenarios}, index) => (
      <details key={title} name="scenarios" open={index === 0}>
        <summary>{title}</summary>
        {scenarios.map(({id, label, isEvent}) =>
          isEvent ? (
            <button key={id} onClick={() => onApplyScenario(id, true)}>
              {label}
            </button>
          ) : (
            <label key={id}>
              {label}
              <input
                type="checkbox"
                role="switch"
                checked={activeIds.includes(id)}
                onChange={event => onApplyScenario(id, event.target.checked)}
              />
            </label>
          ),
        )}
      </details>
    ))}
  </aside>
);
