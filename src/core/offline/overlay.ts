import { findMutation, type Identified } from './mutations';
import type { QueuedWrite } from './queued-write';

/** Returns `record` after `write`. A create yields its own record only when none exists. */
export function applyWrite<Item extends Identified>(
  record: Item | undefined,
  write: QueuedWrite,
): Item | undefined {
  const mutation = findMutation(write.mutationName);
  const result = record
    ? mutation?.applyChange?.(record, write.input, write)
    : mutation?.buildRecord?.(write.input, write);
  return (result as Item | undefined) ?? record;
}

/** Patches `items` by id and lists pending creates first. Untouched items keep their identity. */
export function applyWrites<Item extends Identified>(items: Item[], writes: QueuedWrite[]): Item[] {
  if (writes.length === 0) {
    return items;
  }
  const stored = new Map(items.map((item) => [item.id, item]));
  const created = new Map<string, Item>();
  for (const write of writes) {
    const records = stored.has(write.recordId) ? stored : created;
    const record = applyWrite(records.get(write.recordId), write);
    if (record) {
      records.set(record.id, record);
    }
  }
  return [...[...created.values()].reverse(), ...stored.values()];
}
