import { getBioLength, handleFormSchema, profileFormSchema, profileSchema } from './schemas';

const PROFILE = {
  id: 'uid',
  handle: 'maya',
  displayName: 'Maya',
  bio: '',
  points: 10,
  followers: 0,
};
const parseHandle = (handle) => handleFormSchema.safeParse({ handle, displayName: 'Maya' });

it('lowers the case of a handle and removes its leading @', () => {
  expect(parseHandle(' @Maya_9 ').data.handle).toBe('maya_9');
});

it.each(['', 'ab', 'a'.repeat(21), 'two words', 'mayá', 'a/b', '__maya__'])(
  'refuses the handle "%s"',
  (handle) => {
    expect(parseHandle(handle).success).toBe(false);
  },
);

it.each([{ displayName: ' ' }, { displayName: 'a'.repeat(41) }, { bio: 'a'.repeat(161) }])(
  'refuses the profile form %j',
  (fields) => expect(profileFormSchema.safeParse({ ...PROFILE, ...fields }).success).toBe(false),
);

it('joins the lines of a bio', () => {
  expect(profileSchema.parse({ ...PROFILE, bio: 'Folk\n\n\nand blues' }).bio).toBe(
    'Folk and blues',
  );
});

it.each([
  ['Folk 🎸', 6],
  [' Folk\n\nblues ', 10],
])('counts the bio %j as %i characters', (bio, expectedLength) => {
  expect(getBioLength(bio)).toBe(expectedLength);
});

it('keeps a profile whose bio is malformed', () => {
  expect(profileSchema.parse({ ...PROFILE, bio: 7 })).toEqual(PROFILE);
});

it.each([{ displayName: {} }, { handle: null }, { points: 'many' }])(
  'refuses a profile with %j',
  (fields) => {
    expect(profileSchema.safeParse({ ...PROFILE, ...fields }).success).toBe(false);
  },
);
