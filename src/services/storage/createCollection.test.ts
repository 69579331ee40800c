import { z } from 'zod';

import { FakeCrashReporter } from '../../../dev/FakeCrashReporter';
import { MemoryStorage } from '../../../dev/testing/MemoryStorage';
import type { Collection } from '../../types/services/repository';
import { createCollection } from './createCollection';

const noteSchema = z.object({ id: z.string(), text: z.string() });
const note = { id: 'a', text: 'first' };

let storage: MemoryStorage;
let crashReporter: FakeCrashReporter;

function openNotes(): Collection<z.infer<typeof noteSchema>> {
  return createCollection(
    { storage, crashReporter },
    { name: 'notes', schema: noteSchema, getId: ({ id }) => id },
  );
}

beforeEach(() => {
  storage = new MemoryStorage();
  crashReporter = new FakeCrashReporter();
});

it('stores a record under its own key, with the schema version', async () => {
  await openNotes().put(note);

  expect(JSON.parse(storage.entries.get('notes/a') ?? '')).toEqual({
    schemaVersion: 1,
    value: note,
  });
});

it.each([
  ['invalid JSON', '{"schemaVersion":1,"val'],
  ['a missing field', '{"schemaVersion":1,"value":{"id":"b"}}'],
  ['a newer schema version', '{"schemaVersion":2,"value":{"id":"b","text":"second"}}'],
])('lists the other records when one has %s', async (_name, text) => {
  await openNotes().put(note);
  storage.entries.set('notes/b', text);

  expect(await openNotes().list()).toEqual([note]);
});

it('reports an unreadable record without its content', async () => {
  storage.entries.set('notes/a', 'private text');

  await openNotes().list();

  expect(crashReporter.errors).toEqual([
    new Error('Unreadable record: collection=notes, expectedSchemaVersion=1'),
  ]);
});

describe('after writing the ID of an unreadable record', () => {
  beforeEach(async () => {
    storage.entries.set('notes/a', 'corrupt');
    const notes = openNotes();
    await notes.list();
    await notes.put(note);
  });

  it('leaves the unreadable record untouched', () => {
    expect(storage.entries.get('notes/a')).toBe('corrupt');
  });

  it('reads the replacement on the next launch', async () => {
    expect(await openNotes().list()).toEqual([note]);
  });
});

it('reads a long list in batches within SQLite’s variable limit', async () => {
  const notes = openNotes();
  await notes.putMany(Array.from({ length: 1200 }, (_, index) => ({ ...note, id: `${index}` })));
  const getMany = jest.spyOn(storage, 'getMany');

  await notes.list();

  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 200]);
});
