import {waitForDelay} from '../../helpers/async';
import type {CameraLink, GimbalSettings} from '../CameraLink';
import {isAnswered} from '../control/commandResult';

/** The gimbal needs this long to adopt a changed setting. */
const ADOPTION_DELAY_MS = 250;

type MoveSettings = Partial<Pick<GimbalSettings, 'speed' | 'isTiltLocked'>>;

/** The values of `source` for the settings that both define and in which they differ. */
function pickDifferences(
  source: MoveSettings,
  other: MoveSettings,
): MoveSettings {
  const names = (['speed', 'isTiltLocked'] as const).filter(
    name => name in source && name in other && source[name] !== other[name],
  );
  return Object.fromEntries(names.map(name => [name, source[name]]));
}

/** Changes the gimbal's settings for the time of a recall, and restores the user's own afterwards. */
export class GimbalSettingsOverride {
  /** Kept until the camera has answered the restore, so that a lost link does not lose them. */
  private userSettings: MoveSettings | null = null;
  private restoration: Promise<void> | null = null;
  private adoptedAtMs = -Infinity;

  constructor(private readonly link: CameraLink) {}

  /** Waits for a restore in progress, which would otherwise undo the next override. */
  async readSettings(): Promise<GimbalSettings | null> {
    await this.restoration;
    return this.link.readGimbalSettings();
  }

  /** Resolves with whether the gimbal now has the `required` settings. */
  async overrideSettings(
    current: GimbalSettings,
    required: MoveSettings,
    signal: AbortSignal,
  ): Promise<boolean> {
    const changes = pickDifferences(required, current);
    if (Object.keys(changes).length > 0) {
      this.userSettings = {
        ...pickDifferences(current, required),
        ...this.userSettings,
      };
      if ((await this.link.setGimbalSettings(changes)) !== 'accepted') {
        return false;
      }
      this.adoptedAtMs = performance.now() + ADOPTION_DELAY_MS;
    }
    if (this.adoptedAtMs > performance.now()) {
      await waitForDelay(this.adoptedAtMs - performance.now(), signal);
    }
    return true;
  }

  /** Sends the command in the calling tick; sends nothing when no setting is overridden. */
  restoreSettings(): void {
    if (this.userSettings !== null) {
      this.restoration = this.sendUserSettings(this.userSettings);
    }
  }

  /** Keeps this camera's settings from being sent to the next one. */
  discardUserSettings(): void {
    this.userSettings = null;
  }

  private async sendUserSettings(settings: MoveSettings): Promise<void> {
    const result = await this.link.setGimbalSettings(settings);
    if (isAnswered(result) && this.userSettings === settings) {
      this.userSettings = null;
    }
  }
}
