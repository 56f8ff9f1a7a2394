import { createStore } from 'zustand/vanilla';
import { loadTestStores } from '../../../tests/support/loadTestStores';
import { createNumberedSongs } from '../../../tests/support/songFixtures';
import { PlanLimitError } from '../../lib/errors';
import { createArrangementStore } from './createArrangementStore';

const ARRANGEMENT = {
  id: 'shared',
  ownerId: 'ava',
  title: 'Ballad',
  artist: null,
  chordPro: '[G]One',
  key: 'G',
  capo: 2,
  bpm: null,
  timeSig: '4/4',
};

async function setUpStore(storedData) {
  const { stores, services } = await loadTestStores(storedData);
  const enqueueChange = jest.fn();
  const store = createArrangementStore(services, {
    songs: stores.songs,
    queries: createStore(() => ({ uid: 'maya' })),
    outbox: createStore(() => ({ enqueueChange })),
  });
  return { ...store.getState(), enqueueChange };
}

it('copies the chords as the shapes for the capo', async () => {
  const { copyArrangement } = await setUpStore();
  expect(await copyArrangement(ARRANGEMENT)).toMatchObject({
    originalKey: 'G',
    capo: 2,
    writtenCapo: 2,
    transpose: 0,
  });
});

it('neither copies nor counts past the song cap', async () => {
  const { copyArrangement, enqueueChange } = await setUpStore({ songs: createNumberedSongs(5) });
  await expect(copyArrangement(ARRANGEMENT)).rejects.toThrow(PlanLimitError);
  expect(enqueueChange).not.toHaveBeenCalled();
});

it('refuses to copy a chart that cannot be built', async () => {
  const { copyArrangement } = await setUpStore();
  await expect(copyArrangement({ ...ARRANGEMENT, chordPro: '[G]One x99' })).rejects.toThrow(
    '99 times',
  );
});

it('shares one song twice to the same document', async () => {
  const { shareSong, enqueueChange } = await setUpStore();
  await shareSong('song', { title: 'Old' });
  await shareSong('song', { title: 'New' });
  const [firstId, secondId] = enqueueChange.mock.calls.map(([{ writes }]) => writes[0].id);
  expect(secondId).toBe(firstId);
});
