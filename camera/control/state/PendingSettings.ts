import {startTimeout} from '../../../helpers/timeout';
import type {CameraLink, CommandResult} from '../../CameraLink';
import type {CameraTelemetry} from '../../telemetry';
import type {CameraFeature} from '../CameraControl';
import {isAnswered, isRefusal} from '../commandResult';
import type {FeatureSupport} from './FeatureSupport';
import type {StatePublisher} from './StatePublisher';

export const CONFIRMATION_TIMEOUT_MS = 2000;

interface SettingChange {
  feature: CameraFeature;
  /** Shown in place of the telemetry while the change is pending. */
  fields: Partial<CameraTelemetry>;
  /** Receives either the fields that a report changed or the whole telemetry. */
  isConfirmedBy: (telemetry: Partial<CameraTelemetry>) => boolean;
  sendCommand: () => Promise<CommandResult>;
}

interface PendingChange extends SettingChange {
  wasConfirmed: boolean;
  cancelTimeout: () => void;
}

/**
 * Shows a changed setting at once, and reverts it when the camera refuses it or does not report it
 * in time. A confirmed value also stays for the whole timeout: after quick changes back and forth,
 * reports of the earlier values can follow the confirmation.
 */
export class PendingSettings {
  private readonly changes = new Map<CameraFeature, PendingChange>();
  private readonly persistentChanges = new Map<CameraFeature, SettingChange>();

  constructor(
    private readonly link: CameraLink,
    private readonly publisher: StatePublisher,
    private readonly features: FeatureSupport,
  ) {
    link.events.on('telemetry', changedFields => {
      this.changes.forEach(change => {
        change.wasConfirmed ||= change.isConfirmedBy(changedFields);
      });
    });
  }

  /** Sends the command in the calling tick. Replaces a pending change of the same feature. */
  async applyChange(change: SettingChange): Promise<CommandResult> {
    const {feature} = change;
    if (!this.features.isSupported(feature)) {
      return 'unsupported';
    }
    const reply = change.sendCommand();
    const pendingChange = this.addChange(change);
    const result = await reply;
    if (
      isAnswered(result) &&
      this.persistentChanges.get(feature) === pendingChange
    ) {
      this.persistentChanges.delete(feature);
    }
    if (isRefusal(result) && this.changes.get(feature) === pendingChange) {
      this.discardChange(feature);
      this.features.reportResult(feature, result);
    }
    return result;
  }

  /** Has the pending change of `feature` resent after each outage, until it is answered or replaced. */
  makeChangePersistent(feature: CameraFeature): void {
    const change = this.changes.get(feature);
    if (change) {
      this.persistentChanges.set(feature, change);
    }
  }

  resendPersistentChanges(): void {
    for (const change of [...this.persistentChanges.values()]) {
      this.applyChange(change);
      this.makeChangePersistent(change.feature);
    }
  }

  areAllChangesConfirmed(): boolean {
    const telemetry = this.link.getTelemetry();
    return [...this.changes.values()].every(change =>
      change.isConfirmedBy(telemetry),
    );
  }

  discardChange(feature: CameraFeature): void {
    this.changes.get(feature)?.cancelTimeout();
    this.changes.delete(feature);
    this.publishChanges();
  }

  discardAllChanges(): void {
    this.persistentChanges.clear();
    this.changes.forEach(({feature}) => this.discardChange(feature));
  }

  private addChange(change: SettingChange): PendingChange {
    this.changes.get(change.feature)?.cancelTimeout();
    this.persistentChanges.delete(change.feature);
    const pendingChange: PendingChange = {
      ...change,
      wasConfirmed: false,
      cancelTimeout: startTimeout(CONFIRMATION_TIMEOUT_MS, () =>
        this.expireChange(pendingChange),
      ),
    };
    this.changes.set(change.feature, pendingChange);
    this.publishChanges();
    return pendingChange;
  }

  private expireChange({
    feature,
    wasConfirmed,
    isConfirmedBy,
  }: PendingChange): void {
    this.discardChange(feature);
    if (!wasConfirmed && !isConfirmedBy(this.link.getTelemetry())) {
      this.publisher.publishNotice({type: 'changeUnconfirmed', feature});
    }
  }

  private publishChanges(): void {
    const fields: Partial<CameraTelemetry> = {};
    this.changes.forEach(change => Object.assign(fields, change.fields));
    this.publisher.setOverrides('pendingSettings', fields);
  }
}
