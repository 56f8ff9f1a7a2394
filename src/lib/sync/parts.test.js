import { createPart, getFingerprint, mergeContent, mergeSetting } from './parts';

const editPart = (base, author, value, editedAt) => createPart(base, { author, value, editedAt });
const BASE = editPart(undefined, 'a', 'base', 100);
const OLDER = editPart(BASE, 'a', 'older', 200);
const NEWER = editPart(BASE, 'b', 'newer', 300);

it('dates an edit after its base when the clock is behind', () => {
  expect(editPart(BASE, 'b', 'edit', 5).updatedAt).toBe(101);
});

it('replaces a part with its descendant', () => {
  expect(mergeContent(BASE, OLDER)).toEqual({ part: OLDER, loser: null });
});

it('returns the older concurrent edit as the loser', () => {
  expect(mergeContent(OLDER, NEWER)).toMatchObject({ part: { value: 'newer' }, loser: OLDER });
});

it('merges commutatively', () => {
  expect(getFingerprint(mergeContent(OLDER, NEWER).part)).toBe(
    getFingerprint(mergeContent(NEWER, OLDER).part),
  );
});

it('returns no loser for concurrent edits with equal content', () => {
  expect(mergeContent(OLDER, editPart(BASE, 'b', 'older', 300)).loser).toBeNull();
});

it('returns no loser when a merged value is edited by its author', () => {
  const merged = mergeContent(OLDER, NEWER).part;
  expect(mergeContent(merged, editPart(NEWER, 'b', 'newest', 400))).toMatchObject({
    part: { value: 'newest' },
    loser: null,
  });
});

it('stays deleted when each of two concurrent edits was deleted', () => {
  const olderOnly = mergeContent(OLDER, editPart(NEWER, 'b', null, 400)).part;
  const newerOnly = mergeContent(NEWER, editPart(OLDER, 'a', null, 400)).part;
  expect(mergeContent(olderOnly, newerOnly)).toMatchObject({ part: { value: null }, loser: null });
});

it('lets a newer null win for a setting', () => {
  expect(mergeSetting(OLDER, editPart(BASE, 'b', null, 300)).part.value).toBeNull();
});
