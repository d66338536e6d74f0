import type { MMKV } from 'react-native-mmkv';

const MEMORY_PAGE_BYTES = 16_384;

interface FakeMmkv extends Pick<
  MMKV,
  'byteSize' | 'contains' | 'getAllKeys' | 'getString' | 'remove' | 'set' | 'trim'
> {
  readFile(): string;
}

/** Simulates the file of MMKV 2.4: a log that compaction rewrites in place and never zeroes. */
export function createFakeMmkv(): FakeMmkv {
  const values = new Map<string, string>();
  let fileContent = '\0'.repeat(MEMORY_PAGE_BYTES);
  let logLength = 0;

  function writeEntry(entry: string): void {
    fileContent =
      fileContent.slice(0, logLength) + entry + fileContent.slice(logLength + entry.length);
    logLength += entry.length;
  }

  function compactLog(): void {
    logLength = 0;
    values.forEach((value, key) => writeEntry(key + value));
  }

  function appendEntry(entry: string): void {
    if (logLength + entry.length > fileContent.length) compactLog();
    writeEntry(entry);
  }

  return {
    get byteSize() {
      return logLength;
    },
    contains: (key) => values.has(key),
    getAllKeys: () => [...values.keys()],
    getString: (key) => values.get(key),
    remove(key) {
      if (values.has(key)) appendEntry(key);
      return values.delete(key);
    },
    set(key, value) {
      appendEntry(key + String(value));
      values.set(key, String(value));
    },
    trim() {
      if (fileContent.length <= MEMORY_PAGE_BYTES) return;
      compactLog();
      fileContent = fileContent.slice(0, Math.max(MEMORY_PAGE_BYTES, 2 * logLength));
    },
    readFile: () => fileContent,
  };
}
