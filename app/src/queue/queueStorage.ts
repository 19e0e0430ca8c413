import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Operation } from '@rowrose/contract';

/** A stored format: a later release must still read it, or migrate it under a new key version. */
export interface QueueEntry {
  action: 'save' | 'delete';
  operation: Operation;
  /** The server's `updated_at` of the version that was edited; null for a new operation. */
  baseUpdatedAt: string | null;
  /** The server's message if it refused the write. A refused entry waits for the user. */
  refusal: string | null;
}

// One row per entry, so that no single write can damage the others.
function getKeyPrefix(userId: string): string {
  return `queue:v1:${userId}:`;
}

async function listKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
}

/** A row that cannot be parsed is skipped but stays in storage. */
function parseEntry(json: string | null): QueueEntry[] {
  try {
    return json ? [JSON.parse(json) as QueueEntry] : [];
  } catch {
    return [];
  }
}

/** Oldest write first. */
export async function readEntries(userId: string): Promise<QueueEntry[]> {
  const rows = await AsyncStorage.multiGet(await listKeys(userId));
  return rows
    .flatMap(([, json]) => parseEntry(json))
    .sort((a, b) => Date.parse(a.operation.updated_at) - Date.parse(b.operation.updated_at));
}

/** A null `entry` deletes the row. */
export function writeEntry(
  userId: string,
  operationId: string,
  entry: QueueEntry | null,
): Promise<void> {
  const key = getKeyPrefix(userId) + operationId;
  return entry ? AsyncStorage.setItem(key, JSON.stringify(entry)) : AsyncStorage.removeItem(key);
}

export async function deleteQueue(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(userId));
}
