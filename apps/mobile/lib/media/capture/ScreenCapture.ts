import type { CaptureAdapter } from '../adapters';

/** One screen capture at a time, which the user can also end from the system's own control. */
export class ScreenCapture {
  stream: MediaStream | null = null;
  private isRequested = false;
  private pendingPrompt: Promise<void> | undefined;

  constructor(
    private readonly adapter: CaptureAdapter,
    private readonly onStreamChange: () => void,
  ) {}

  /** Resolves to `false` if the user declines, or if capture is stopped while the system is asking. */
  async start(): Promise<boolean> {
    this.isRequested = true;
    if (!this.stream) {
      this.pendingPrompt ??= this.openStream().finally(() => (this.pendingPrompt = undefined));
      await this.pendingPrompt;
    }
    return this.stream !== null;
  }

  stop(): void {
    const { stream } = this;
    this.isRequested = false;
    if (stream) {
      this.stream = null;
      this.onStreamChange();
      this.adapter.stopCapture(stream);
    }
  }

  private async openStream(): Promise<void> {
    const stream = await this.adapter.captureScreen();
    if (!stream) {
      return;
    }
    const [track] = stream.getVideoTracks();
    if (!this.isRequested || track?.readyState === 'ended') {
      this.adapter.stopCapture(stream);
      return;
    }
    track?.addEventListener('ended', () => this.stop());
    this.stream = stream;
    this.onStreamChange();
  }
}
