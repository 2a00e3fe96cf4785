import type {CommandName} from '../commands';

const PRESENCE_TIMEOUT_MS = 9000;
/** A live view request this soon after the first subscription is part of the same burst. */
const BURST_MS = 20;
const REQUIRED_COMMANDS: readonly CommandName[] = [
  'registerDevice',
  'registerPresence',
  'registerGimbal',
  'prepareRequest',
];

/** Tracks whether the client of one connection has done what live view requires. */
export class Registration {
  private readonly receivedNames = new Set<CommandName>();
  private presenceAtMs = performance.now();
  private subscribedAtMs = Infinity;

  recordCommand(name: CommandName): void {
    // The Pocket 3 sequence has its own preamble.
    this.receivedNames.add(name === 'switchView' ? 'prepareRequest' : name);
    if (name === 'registerPresence') {
      this.presenceAtMs = performance.now();
    } else if (name === 'subscribe') {
      this.subscribedAtMs = Math.min(this.subscribedAtMs, performance.now());
    }
  }

  isExpired(): boolean {
    return performance.now() - this.presenceAtMs > PRESENCE_TIMEOUT_MS;
  }

  isComplete(): boolean {
    return (
      REQUIRED_COMMANDS.every(name => this.receivedNames.has(name)) &&
      performance.now() - this.subscribedAtMs >= BURST_MS &&
      !this.isExpired()
    );
  }
}
