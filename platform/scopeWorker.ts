import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

import {computeScopes} from '../scopes/compute/computeScopes';
import type {ScopeWorker} from '../scopes/ScopeWorker';

/** The runtime and its thread are created by the first job, so unused scopes cost nothing. */
export function createScopeWorker(): ScopeWorker {
  let runtime: WorkletRuntime | undefined;
  return {
    computeScopes: (frame, kinds) => {
      runtime ??= createWorkletRuntime({
        name: 'scopes',
        enableEventLoop: false,
      });
      return runOnRuntimeAsync(runtime, computeScopes, frame, kinds);
    },
  };
}
