import { createSyncedPair, editDriveFile } from '../../../tests/support/sync/syncFixtures';

const getTexts = (drive) =>
  drive
    .findFiles()
    .map(({ text }) => text)
    .sort();
const replaceFile = (suffix, getText) => (drive) => editDriveFile(drive, suffix, getText);
const removeFile = (suffix) => (drive) => drive.removeFile(drive.findFiles(suffix)[0]);

it.each([
  ['a truncated sidecar', 'corrupt-sidecar', replaceFile('.json', (text) => text.slice(0, 90))],
  [
    'an altered sidecar',
    'corrupt-sidecar',
    replaceFile('.json', (text) => text.replace('First', 'Fxrst')),
  ],
  ['a missing sidecar', 'incomplete-pair', removeFile('.json')],
  ['a missing .cho', 'incomplete-pair', removeFile('.cho')],
])('repairs and reports %s', async (_, code, damageDrive) => {
  const { drive, phone, songId } = await createSyncedPair();
  const expectedSong = phone.getSong(songId);
  const expectedTexts = getTexts(drive);
  damageDrive(drive);
  await phone.syncNow();
  expect(phone.getState('songs').songs).toEqual([expectedSong]);
  expect(getTexts(drive)).toEqual(expectedTexts);
  expect(phone.getState('sync').problems).toMatchObject([{ code, isRepaired: true }]);
});

it.each([
  [
    'a foreign file',
    'foreign-file',
    (drive) => drive.writeFile({ name: 'notes.cho', text: '[C]Mine' }),
  ],
  ['an oversized .cho', 'oversized-file', replaceFile('.cho', () => 'x'.repeat(3e6))],
  ['an oversized sidecar', 'oversized-file', replaceFile('.json', () => 'x'.repeat(3e6))],
  ['a newer sidecar', 'newer-format', replaceFile('.json', () => '{"formatVersion":2}')],
  [
    'a newer .cho',
    'newer-format',
    replaceFile('.cho', (text) => text.replace('"formatVersion":1', '"formatVersion":2')),
  ],
  ['an empty .cho', 'unreadable-chart', replaceFile('.cho', () => '')],
  ['a binary .cho', 'unreadable-chart', replaceFile('.cho', () => '\0\x01')],
  [
    'a .cho that is not UTF-8',
    'unreadable-chart',
    replaceFile('.cho', (text) => text.replace('First', 'caf\ufffd')),
  ],
])('skips, keeps and reports %s', async (_, code, damageDrive) => {
  const { drive, phone, songId } = await createSyncedPair();
  const originalTexts = getTexts(drive);
  damageDrive(drive);
  const damagedText = getTexts(drive).find((text) => !originalTexts.includes(text));
  await phone.editSong(songId, { chordPro: '[G]Second' });
  await phone.syncNow();
  expect(phone.getState('songs').songs).toMatchObject([{ chordPro: '[G]Second' }]);
  expect(getTexts(drive).includes(damagedText)).toBe(true);
  expect(phone.getState('sync')).toMatchObject({
    status: 'idle',
    problems: [{ code, isRepaired: false }],
  });
});

it('completes a pair whose sidecar upload never arrived', async () => {
  const { drive, phone, tablet, songId } = await createSyncedPair();
  const [{ text: staleSidecar }] = drive.findFiles('.json');
  await phone.editSong(songId, { chordPro: '[G]Second' });
  await phone.syncNow();
  editDriveFile(drive, '.json', () => staleSidecar);
  await tablet.syncNow();
  expect(tablet.getState('songs').songs).toMatchObject([{ chordPro: '[G]Second' }]);
  expect(tablet.getState('sync').problems).toMatchObject([{ code: 'incomplete-pair' }]);
});

it.each(['.cho', '.json'])(
  'gives a new device the song although its %s is missing',
  async (suffix) => {
    const { drive, songId, addDevice } = await createSyncedPair();
    removeFile(suffix)(drive);
    expect((await addDevice('new')).getSong(songId).chordPro).toBe('[C]First');
  },
);

it('fills an emptied drive again', async () => {
  const { drive, phone } = await createSyncedPair();
  const expectedTexts = getTexts(drive);
  drive.findFiles().forEach(drive.removeFile);
  await phone.syncNow();
  expect(getTexts(drive)).toEqual(expectedTexts);
});

it('does not revert a song when the drive is rolled back', async () => {
  const { drive, phone, songId } = await createSyncedPair();
  const staleFiles = drive.findFiles();
  await phone.editSong(songId, { chordPro: '[G]Second' });
  await phone.syncNow();
  staleFiles.forEach(drive.writeFile);
  await phone.syncNow();
  expect(phone.getState('songs').songs).toMatchObject([{ chordPro: '[G]Second' }]);
  expect(drive.findFiles('.cho')[0].text).toContain('[G]Second');
});

it('reads files with duplicate names as one song', async () => {
  const { drive, addDevice } = await createSyncedPair({ isGoogleDrive: true });
  for (const { name, text } of drive.findFiles()) drive.writeFile({ name, text });
  expect((await addDevice('new')).getState('songs').songs).toHaveLength(1);
});
