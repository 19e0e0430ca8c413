import type { Operation } from '@rowrose/contract';
import { DeviceError } from '../utils/errors';
import { readEntries, writeEntry, type QueueEntry } from './queueStorage';

const STORAGE_FAILURE_MESSAGE =
  'This phone could not store the record, so it is not saved. Free some space and try again.';

/** One account's unsent writes, at most one per operation. Memory changes only after storage has. */
export class OperationQueue {
  private readonly userId: string;
  private readonly listeners = new Set<() => void>();
  private entries: QueueEntry[] = [];
  private isLoaded = false;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(userId: string) {
    this.userId = userId;
  }

  getEntries = (): QueueEntry[] => this.entries;

  subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  loadEntries(): Promise<void> {
    return this.runExclusively(async () => {
      if (!this.isLoaded) this.setEntries(await readEntries(this.userId));
      this.isLoaded = true;
    });
  }

  /** Resolves once the write is in storage. Further edits of a queued operation keep its base. */
  async enqueueWrite(
    action: QueueEntry['action'],
    operation: Operation,
    baseUpdatedAt: string | null,
  ): Promise<void> {
    try {
      await this.loadEntries();
      await this.updateEntry(operation.id, (queued) => ({
        action,
        operation,
        baseUpdatedAt: queued ? queued.baseUpdatedAt : baseUpdatedAt,
        refusal: null,
      }));
    } catch (error) {
      throw new DeviceError(STORAGE_FAILURE_MESSAGE, { cause: error });
    }
  }

  /** Removes `sent`. An edit that was queued during its request stays, rebased on the new version. */
  confirmEntry(sent: QueueEntry, stored: Operation | null): Promise<void> {
    return this.updateEntry(sent.operation.id, (queued) => {
      if (!queued || queued === sent) return null;
      const hasSentVersionWon = stored !== null && stored.updated_at <= sent.operation.updated_at;
      return hasSentVersionWon ? { ...queued, baseUpdatedAt: stored.updated_at } : queued;
    });
  }

  refuseEntry(sent: QueueEntry, refusal: string): Promise<void> {
    return this.updateEntry(sent.operation.id, (queued) =>
      queued === sent ? { ...sent, refusal } : queued,
    );
  }

  discardEntry(operationId: string): Promise<void> {
    return this.updateEntry(operationId, () => null);
  }

  private updateEntry(
    operationId: string,
    getNextEntry: (queued: QueueEntry | null) => QueueEntry | null,
  ): Promise<void> {
    return this.runExclusively(async () => {
      const nextEntry = getNextEntry(
        this.entries.find(({ operation }) => operation.id === operationId) ?? null,
      );
      await writeEntry(this.userId, operationId, nextEntry);
      const otherEntries = this.entries.filter(({ operation }) => operation.id !== operationId);
      this.setEntries(nextEntry ? [...otherEntries, nextEntry] : otherEntries);
    });
  }

  private runExclusively(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  private setEntries(entries: QueueEntry[]): void {
    this.entries = entries;
    this.listeners.forEach((listener) => listener());
  }
}
