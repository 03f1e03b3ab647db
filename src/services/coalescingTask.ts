/** Runs a task one call at a time. Requests that arrive before a run begins share that run. */
export class CoalescingTask {
  private latestRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;

  constructor(
    private readonly task: () => Promise<void> | void,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Resolves after a run that began later than this call. Never rejects. */
  requestRun(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.latestRun = this.latestRun
        .then(() => {
          this.isRunQueued = false;
          return this.task();
        })
        .catch(this.onError);
    }
    return this.latestRun;
  }
}
