import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { CrashReporter } from '../../types/services/crashReporter';
import type { Collection, SingleRecord } from '../../types/services/repository';

export const SCHEMA_VERSION = 1;

/** Appended to the key of an unreadable record to form the key of the record that replaces it. */
const REPLACEMENT_SUFFIX = '~';
/** A read binds one SQLite variable per key, and Android before version 12 allows 999. */
const MAX_KEYS_PER_READ = 500;
const SINGLE_RECORD_ID = 'current';

export interface StorageContext {
  storage: AsyncStorage;
  crashReporter: CrashReporter;
}

export interface CollectionDefinition<Value> {
  name: string;
  schema: z.ZodType<Value>;
  getId: (value: Value) => string;
}

/** Stores each value under `<name>/<id>` as `{schemaVersion, value}`. */
export function createCollection<Value>(
  { storage, crashReporter }: StorageContext,
  { name, schema, getId }: CollectionDefinition<Value>,
): Collection<Value> {
  const keyPrefix = `${name}/`;
  const recordSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), value: schema });

  function parseRecord(text: string): Value | null {
    try {
      return recordSchema.parse(JSON.parse(text)).value;
    } catch {
      // The cause is dropped because its message can quote the stored content.
      crashReporter.reportError(
        new Error(`Unreadable record: collection=${name}, expectedSchemaVersion=${SCHEMA_VERSION}`),
      );
      return null;
    }
  }

  const unreadableKeys = new Set<string>();

  function getWritableKey(id: string): string {
    let key = keyPrefix + id;
    while (unreadableKeys.has(key)) {
      key += REPLACEMENT_SUFFIX;
    }
    return key;
  }

  async function readKeys(keys: string[]): Promise<Value[]> {
    if (keys.length === 0) {
      return [];
    }
    const texts = await storage.getMany(keys);
    const values: Value[] = [];
    const replacementKeys: string[] = [];
    for (const key of keys) {
      const text = texts[key] ?? null;
      if (text === null) {
        continue;
      }
      const value = parseRecord(text);
      if (value === null) {
        unreadableKeys.add(key);
        replacementKeys.push(key + REPLACEMENT_SUFFIX);
      } else {
        values.push(value);
      }
    }
    return values.concat(await readKeys(replacementKeys));
  }

  async function listIds(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(keyPrefix) && !key.endsWith(REPLACEMENT_SUFFIX))
      .map(key => key.slice(keyPrefix.length));
  }

  async function getMany(ids: string[]): Promise<Value[]> {
    const values: Value[] = [];
    for (let start = 0; start < ids.length; start += MAX_KEYS_PER_READ) {
      const keys = ids.slice(start, start + MAX_KEYS_PER_READ).map(id => keyPrefix + id);
      values.push(...(await readKeys(keys)));
    }
    return values;
  }

  function putMany(values: Value[]): Promise<void> {
    const entries = values.map(value => [
      getWritableKey(getId(value)),
      JSON.stringify({ schemaVersion: SCHEMA_VERSION, value }),
    ]);
    return storage.setMany(Object.fromEntries(entries));
  }

  return {
    listIds,
    getMany,
    putMany,
    list: async () => getMany(await listIds()),
    get: async id => (await getMany([id]))[0] ?? null,
    put: value => putMany([value]),
    remove: id => storage.removeItem(getWritableKey(id)),
  };
}

export function createSingleRecord<Value>(
  context: StorageContext,
  name: string,
  schema: z.ZodType<Value>,
): SingleRecord<Value> {
  const collection = createCollection(context, { name, schema, getId: () => SINGLE_RECORD_ID });
  return { get: () => collection.get(SINGLE_RECORD_ID), put: collection.put };
}
