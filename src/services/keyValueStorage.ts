/** Every method throws if the storage cannot be opened, read or written. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getAllKeys(): string[];
  /** Overwrites the bytes that removed and replaced values have left in the storage's file. */
  purgeRemovedValues(): void;
}
