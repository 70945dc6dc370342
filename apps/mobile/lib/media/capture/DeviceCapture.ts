import pLimit from 'p-limit';
import type { CaptureAdapter } from '../adapters';

interface DeviceCaptureListener {
  onStreamChange: () => void;
  onFailure: () => void;
}

/** Holds one device open with the latest constraints. */
export class DeviceCapture {
  stream: MediaStream | null = null;
  private constraints: MediaStreamConstraints | null = null;
  // A phone cannot open a camera while another is open or opening.
  private readonly queue = pLimit(1);

  constructor(
    private readonly adapter: CaptureAdapter,
    private readonly listener: DeviceCaptureListener,
  ) {}

  get isRequested(): boolean {
    return this.constraints !== null;
  }

  /** `null` closes the device. */
  setConstraints(constraints: MediaStreamConstraints | null): void {
    if (JSON.stringify(constraints) === JSON.stringify(this.constraints)) {
      return;
    }
    this.constraints = constraints;
    this.closeStream();
    if (constraints) {
      void this.queue(() => this.openStream(constraints));
    }
  }

  private closeStream(): void {
    const { stream } = this;
    if (stream) {
      this.stream = null;
      this.listener.onStreamChange();
      this.adapter.stopCapture(stream);
    }
  }

  private async openStream(constraints: MediaStreamConstraints): Promise<void> {
    if (constraints !== this.constraints) {
      return;
    }
    const stream = await this.adapter.getUserMedia(constraints).catch(() => null);
    const isCurrent = constraints === this.constraints;
    if (stream && isCurrent) {
      this.stream = stream;
      this.listener.onStreamChange();
    } else if (stream) {
      this.adapter.stopCapture(stream);
    } else if (isCurrent) {
      this.constraints = null;
      this.listener.onFailure();
    }
  }
}
