export interface ScopeWorker {}
