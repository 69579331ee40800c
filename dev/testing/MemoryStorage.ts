import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export class MemoryStorage implements AsyncStorage {
  readonly entries = new Map<string, string>();
  readonly readKeys: string[] = [];
  writtenCharacterCount = 0;
  /** Return true to make the write of `key` fail as on a full disk. */
  shouldFailWrite: (key: string) => boolean = () => false;

  async getItem(key: string): Promise<string | null> {
    return (await this.getMany([key]))[key] ?? null;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.readKeys.push(...keys);
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (Object.keys(entries).some(this.shouldFailWrite)) {
      throw new Error('database or disk is full');
    }
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
      this.writtenCharacterCount += value.length;
    }
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.entries.delete(key));
  }

  async clear(): Promise<void> {
    this.entries.clear();
  }
}
