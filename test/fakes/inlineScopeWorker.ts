import {computeScopes} from '../../scopes/compute/computeScopes';
import type {ScopeWorker} from '../../scopes/ScopeWorker';

/** Runs the phone's scope computation on the calling thread. */
export function createInlineScopeWorker(): ScopeWorker {
  return {computeScopes: async (frame, kinds) => computeScopes(frame, kinds)};
}
