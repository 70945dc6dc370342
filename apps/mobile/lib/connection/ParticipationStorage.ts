import type { JoinGrant } from '@xinglin/protocol';
import pLimit from 'p-limit';
import type { SecureStorage } from '../adapters';
import type { CameraFacing, DeviceKind } from '../media/adapters';
import { ValueStore } from '../ValueStore';

const STORAGE_KEY = 'participation';
// The server expires a participant token after 30 minutes without a connection.
const MAX_AGE_MS = 30 * 60_000;

export interface SavedParticipation {
  grant: JoinGrant;
  displayName: string;
  enabledDevices: Record<DeviceKind, boolean>;
  cameraFacing: CameraFacing;
  isAudioOnly: boolean;
  lastConnectedAtMs: number;
}

/** Keeps the current participation in secure storage, so that it can be resumed after an app restart. */
export class ParticipationStorage {
  readonly saved = new ValueStore<SavedParticipation | null>(null);
  private readonly writeQueue = pLimit(1);

  constructor(private readonly secureStorage: SecureStorage) {}

  async restoreParticipation(): Promise<void> {
    const json = await this.secureStorage.getItem(STORAGE_KEY);
    const participation = JSON.parse(json ?? 'null') as SavedParticipation | null;
    this.saved.setValue(participation);
    if (participation && Date.now() - participation.lastConnectedAtMs > MAX_AGE_MS) {
      this.clearParticipation();
    }
  }

  saveParticipation(participation: SavedParticipation): void {
    const json = JSON.stringify(participation);
    if (json !== JSON.stringify(this.saved.getValue())) {
      this.saved.setValue(participation);
      // An outdated entry could turn on a device that has since been turned off.
      this.writeQueue(() => this.secureStorage.setItem(STORAGE_KEY, json)).catch(() => this.deleteEntry());
    }
  }

  clearParticipation(): void {
    this.saved.setValue(null);
    this.deleteEntry();
  }

  private deleteEntry(): void {
    // A keystore failure must not interrupt the call. An entry that remains expires by its age.
    this.writeQueue(() => this.secureStorage.deleteItem(STORAGE_KEY)).catch(() => undefined);
  }
}
