/** Operations that a shutdown waits for. */
export class PendingOperations {
  private readonly operations = new Set<Promise<unknown>>();

  /** `operation` must handle its own errors. */
  addOperation(operation: Promise<unknown>): void {
    this.operations.add(operation);
    void operation.then(() => this.operations.delete(operation));
  }

  /** Does not wait for operations that are added later. */
  async waitForOperations(): Promise<void> {
    await Promise.all(this.operations);
  }
}
