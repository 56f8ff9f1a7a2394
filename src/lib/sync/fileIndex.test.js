import { createIndexedFile, getFileName, getIndexChanges } from './fileIndex';

const KEY = '0123456789abcdef';
const createFile = (id, revision = '1') =>
  createIndexedFile({ id, name: `${id} (${KEY}).cho`, revision, size: 1, modifiedAt: 0 });

it('removes the characters that a drive may refuse from a file name', () => {
  expect(getFileName({ key: KEY, kind: 'song' }, 'chart', { title: 'AC/DC: Señor? 🎸' })).toBe(
    `AC DC Señor (${KEY}).cho`,
  );
});

it("finds the key in Dropbox's name for a conflicted copy", () => {
  expect(
    createIndexedFile({ name: `Harbour (${KEY}) (Ana's conflicted copy).cho`, size: 1 }),
  ).toMatchObject({ key: KEY, role: 'chart' });
});

it('derives changed and removed files from a complete listing', () => {
  const filesById = new Map(['same', 'changed', 'gone'].map((id) => [id, createFile(id)]));
  const listing = {
    files: [createFile('same'), createFile('changed', '2')],
    removedIds: [],
    isComplete: true,
  };
  expect(getIndexChanges(filesById, listing)).toMatchObject({
    files: [{ id: 'changed' }],
    removedIds: ['gone'],
  });
});
