import type {FakeDevice} from '../../test/fakes/createFakeDevice';
import type {CameraSimulator} from '../../test/simulator/CameraSimulator';
import {
  type CameraFaults,
  createDefaultFaults,
} from '../../test/simulator/faults';
import {
  createDefaultConditions,
  type PhoneConditions,
} from '../../test/simulator/phone/conditions';
import {
  type CameraSettings,
  createDefaultSettings,
} from '../../test/simulator/settings';
import type {Simulation} from '../createSimulation';

export interface ScenarioContext extends Simulation {
  device: FakeDevice;
}

/** Applying it again with the same `isActive` must change nothing. */
export type ScenarioEffect = (
  context: ScenarioContext,
  isActive: boolean,
) => void;

export interface Scenario {
  /** The value for the `scenario` URL parameter. */
  id: string;
  label: string;
  apply: ScenarioEffect;
  /** Happens once, and so has no off state. */
  isEvent?: boolean;
  /** When named in the URL, it starts after the first picture. */
  needsVideo?: boolean;
}

/** Assigns each field named in `overrides`: its override when active, else its default. */
function assignFields<Fields>(
  target: Fields,
  overrides: Partial<Fields>,
  defaults: Fields,
  isActive: boolean,
): void {
  const values = isActive ? {...defaults, ...overrides} : defaults;
  for (const key in overrides) {
    target[key] = values[key];
  }
}

export function applyToCameras(
  apply: (camera: CameraSimulator, isActive: boolean) => void,
): ScenarioEffect {
  return ({cameras}, isActive) =>
    cameras.forEach(camera => apply(camera, isActive));
}

export function overrideFaults(
  overrides: Partial<CameraFaults>,
): ScenarioEffect {
  return applyToCameras(({faults}, isActive) =>
    assignFields(faults, overrides, createDefaultFaults(), isActive),
  );
}

export function overrideSettings(
  overrides: Partial<CameraSettings>,
): ScenarioEffect {
  return applyToCameras(({profile, settings}, isActive) =>
    assignFields(
      settings,
      overrides,
      createDefaultSettings(profile.defaultFormat),
      isActive,
    ),
  );
}

export function overrideConditions(
  overrides: Partial<PhoneConditions>,
): ScenarioEffect {
  return ({transports}, isActive) =>
    assignFields(
      transports.conditions,
      overrides,
      createDefaultConditions(),
      isActive,
    );
}
