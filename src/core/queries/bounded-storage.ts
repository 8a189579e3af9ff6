import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'cache:';
const INDEX_KEY = 'cache-index';
/** At most 900 KB in UTF-8; Android cannot read a row above about 2 MB. */
const CHUNK_LENGTH = 300_000;
const MAX_ENTRY_COUNT = 500;

interface IndexEntry {
  key: string;
  chunkKeys: string[];
  length: number;
  isPinned: boolean;
}

/** Splits `text` without separating a surrogate pair, which storage would replace. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + CHUNK_LENGTH;
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores large values in chunks and evicts the least recently written, pinned ones last. A value
 * gets new chunk keys and the index is written afterwards, so an interrupted write keeps the
 * previous value. The caller must not overlap calls.
 */
export class BoundedStorage {
  /** Least recently written first. */
  private entries: IndexEntry[] = [];
  private revision = 0;

  constructor(
    private readonly storage: AsyncStorageStatic,
    private readonly maxTotalLength: number,
  ) {}

  /** Reads the index and removes the chunks of interrupted writes. */
  async load(): Promise<void> {
    const index = JSON.parse(
      (await this.storage.getItem(INDEX_KEY)) ?? '{"entries":[],"revision":0}',
    );
    this.entries = index.entries;
    this.revision = index.revision;
    const indexedKeys = new Set(this.entries.flatMap((entry) => entry.chunkKeys));
    await this.removeChunks(
      (await this.storage.getAllKeys()).filter(
        (key) => key.startsWith(KEY_PREFIX) && !indexedKeys.has(key),
      ),
    );
  }

  async readValues(isMatch: (key: string) => boolean): Promise<{ key: string; value: string }[]> {
    const entries = this.entries.filter((entry) => isMatch(entry.key));
    const chunks = new Map(
      entries.length > 0
        ? await this.storage.multiGet(entries.flatMap((entry) => entry.chunkKeys))
        : [],
    );
    return entries
      .filter((entry) => entry.chunkKeys.every((key) => chunks.get(key)))
      .map(({ key, chunkKeys }) => ({
        key,
        value: chunkKeys.map((chunkKey) => chunks.get(chunkKey)).join(''),
      }));
  }

  async writeValue(key: string, value: string, isPinned: boolean): Promise<void> {
    const entries = this.entries.filter((entry) => entry.key !== key);
    if (value.length <= this.maxTotalLength) {
      this.revision += 1;
      const rows = splitIntoChunks(value).map((chunk, index): [string, string] => [
        `${KEY_PREFIX}${this.revision}:${index}`,
        chunk,
      ]);
      await this.storage.multiSet(rows);
      const entry = {
        key,
        chunkKeys: rows.map(([chunkKey]) => chunkKey),
        length: value.length,
        isPinned,
      };
      entries.push(entry);
      this.entries.push(entry);
    }
    await this.retainEntries(this.applyLimits(entries));
  }

  removeValues(isMatch: (key: string) => boolean): Promise<void> {
    return this.retainEntries(this.entries.filter((entry) => !isMatch(entry.key)));
  }

  private applyLimits(entries: IndexEntry[]): IndexEntry[] {
    const retained = new Set(entries);
    let totalLength = entries.reduce((sum, entry) => sum + entry.length, 0);
    for (const entry of [
      ...entries.filter(({ isPinned }) => !isPinned),
      ...entries.filter(({ isPinned }) => isPinned),
    ]) {
      if (totalLength > this.maxTotalLength || retained.size > MAX_ENTRY_COUNT) {
        retained.delete(entry);
        totalLength -= entry.length;
      }
    }
    return [...retained];
  }

  private async retainEntries(entries: IndexEntry[]): Promise<void> {
    const removed = this.entries.filter((entry) => !entries.includes(entry));
    this.entries = entries;
    try {
      await this.storage.setItem(INDEX_KEY, JSON.stringify({ entries, revision: this.revision }));
    } finally {
      // Also runs when storage is too full for the index, because it frees space.
      await this.removeChunks(removed.flatMap((entry) => entry.chunkKeys));
    }
  }

  private async removeChunks(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await this.storage.multiRemove(keys);
    }
  }
}
