import pLimit from 'p-limit';
import { shallowEqual } from 'react-redux';

export interface DeviceDriver<Request> {
  /** Rejects, or resolves to `null`, if the device does not open. `signal` aborts when `request` is replaced. */
  openStream: (request: Request, signal: AbortSignal) => Promise<MediaStream | null>;
  closeStream: (stream: MediaStream) => void;
  onStreamChange: () => void;
  onFailure: () => void;
}

/** Holds one device open as the latest request describes. */
export class DeviceCapture<Request extends object> {
  stream: MediaStream | null = null;
  private request: Request | null = null;
  private abortController = new AbortController();
  // A phone cannot open a camera while another is open or opening.
  private readonly queue = pLimit(1);

  constructor(private readonly driver: DeviceDriver<Request>) {}

  get isRequested(): boolean {
    return this.request !== null;
  }

  /** `null` closes the device. */
  setRequest(request: Request | null): void {
    if (shallowEqual(request, this.request)) {
      return;
    }
    this.request = request;
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.closeStream();
    if (request) {
      void this.queue(() => this.openStream(request, signal));
    }
  }

  private closeStream(): void {
    const { stream } = this;
    if (stream) {
      this.stream = null;
      this.driver.onStreamChange();
      this.driver.closeStream(stream);
    }
  }

  private async openStream(request: Request, signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
      return;
    }
    const stream = await this.driver.openStream(request, signal).catch(() => null);
    const isCurrent = !signal.aborted;
    if (stream && isCurrent) {
      this.stream = stream;
      this.driver.onStreamChange();
    } else if (stream) {
      this.driver.closeStream(stream);
    } else if (isCurrent) {
      this.request = null;
      this.driver.onFailure();
    }
  }
}
