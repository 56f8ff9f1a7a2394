import {
  createSeededServices,
  loadStores,
  loadTestStores,
} from '../../tests/support/loadTestStores';
import { createTestSong } from '../../tests/support/songFixtures';

describe.each([
  ['truncated JSON', '{"title":"Half'],
  ['an invalid field', JSON.stringify(createTestSong({ capo: 99 }))],
])('with a record that has %s', (_, json) => {
  const storedData = {
    songs: [createTestSong({ title: 'Intact' })],
    entries: { 'strumcue/songs/damaged': json },
  };

  it('opens the other records', async () => {
    const { stores } = await loadTestStores(storedData);
    expect(stores.songs.getState().songs.map((song) => song.title)).toEqual(['Intact']);
  });

  it('keeps the record unchanged, once, across restarts', async () => {
    const { services } = await loadTestStores(storedData);
    expect((await loadStores(services)).startup.getState().damagedRecords).toEqual([json]);
  });
});

it('refuses data in a newer format without changing it', async () => {
  const services = createSeededServices({
    songs: [{ id: 'future' }],
    entries: { 'strumcue/formatVersion': '2' },
  });
  const expectedValues = new Map(services.storage.values);
  const { error } = (await loadStores(services)).startup.getState();
  expect([error.code, services.storage.values]).toEqual(['newer-format', expectedValues]);
});

it('opens a library on a full disk', async () => {
  const services = createSeededServices({
    songs: [createTestSong()],
    entries: { 'strumcue/formatVersion': '1' },
  });
  services.storage.maxTotalLength = 0;
  expect((await loadStores(services)).startup.getState().status).toBe('ready');
});

it('gives a settings record that predates a field the default of that field', async () => {
  const { stores } = await loadTestStores({ settings: { appearance: 'light' } });
  expect(stores.settings.getState()).toMatchObject({ appearance: 'light', sortOrder: 'title' });
});
