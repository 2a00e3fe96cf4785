/** What the camera remembers from one connection to the next. */
export interface PairingState {
  readonly approvedIdentifiers: Set<string>;
  isAwake: boolean;
  /** Video needs the same token on both transports. */
  bleToken: string | null;
  tcpToken: string | null;
  /** When the last paired BLE connection closed. */
  closedAtMs: number;
}

/** Only the approvals survive a loss of power. */
export function createPairingState(
  approvedIdentifiers: Set<string> = new Set(),
): PairingState {
  return {
    approvedIdentifiers,
    isAwake: false,
    bleToken: null,
    tcpToken: null,
    closedAtMs: -Infinity,
  };
}
