import { z } from 'zod';

import type { KeyValueStorage } from '~/services/keyValueStorage';

import {
  DEFAULT_DATA,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  type QuarantinedRecord,
  STORAGE_KEYS,
  type StorageKey,
  type StoredData,
  storedDataSchema,
} from './storageCatalog';

export type ReadResult =
  | {
      status: 'ready';
      data: StoredData;
      /** Keys whose value in `data` differs from storage, and must be written back. */
      repairedKeys: StorageKey[];
    }
  | { status: 'unreadable' | 'newerFormat' };

interface ParsedValue {
  value: unknown;
  invalidJsonTexts: string[];
}

/** Returns undefined, which no schema accepts, if `json` is malformed. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function parseCollection(recordSchema: z.ZodType, records: unknown[]): ParsedValue {
  const validRecords: unknown[] = [];
  const invalidJsonTexts: string[] = [];
  for (const record of records) {
    const result = recordSchema.safeParse(record);
    if (result.success) {
      validRecords.push(result.data);
    } else {
      invalidJsonTexts.push(JSON.stringify(record));
    }
  }
  return { value: validRecords, invalidJsonTexts };
}

function parseStoredValue(key: StorageKey, json: string): ParsedValue {
  const schema = storedDataSchema.shape[key];
  const input = parseJson(json);
  if (schema instanceof z.ZodArray && Array.isArray(input)) {
    return parseCollection(schema.element, input);
  }
  const result = schema.safeParse(input);
  return result.success
    ? { value: result.data, invalidJsonTexts: [] }
    : { value: DEFAULT_DATA[key], invalidJsonTexts: [json] };
}

function readCurrentFormat(storage: KeyValueStorage): ReadResult {
  const data = { ...DEFAULT_DATA };
  const invalidRecords: QuarantinedRecord[] = [];
  const repairedKeys: StorageKey[] = [];
  for (const key of STORAGE_KEYS) {
    const storedJson = storage.getItem(key);
    if (storedJson === null) continue;
    const { value, invalidJsonTexts } = parseStoredValue(key, storedJson);
    Object.assign(data, { [key]: value });
    if (invalidJsonTexts.length > 0) {
      invalidRecords.push(...invalidJsonTexts.map((json) => ({ key, json })));
      repairedKeys.push('quarantine', key);
    }
  }
  data.quarantine = [...data.quarantine, ...invalidRecords];
  return { status: 'ready', data, repairedKeys };
}

/** Reads and validates every key. Invalid records move to `data.quarantine`. Writes nothing. */
export function readStoredData(storage: KeyValueStorage): ReadResult {
  try {
    const formatVersion = Number(storage.getItem(FORMAT_VERSION_KEY) ?? FORMAT_VERSION);
    if (formatVersion === FORMAT_VERSION) return readCurrentFormat(storage);
    return { status: formatVersion > FORMAT_VERSION ? 'newerFormat' : 'unreadable' };
  } catch {
    return { status: 'unreadable' };
  }
}
