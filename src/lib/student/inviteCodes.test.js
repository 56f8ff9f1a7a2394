import { formatInviteCode, getInviteUrlCode, inviteCodeSchema } from './inviteCodes';

const CODE = 'K7M2QX9P';

it('formats a code as two groups of four', () => {
  expect(formatInviteCode(CODE)).toBe('K7M2 QX9P');
});

describe('inviteCodeSchema', () => {
  it.each([
    'k7m2qx9p',
    ' K7M2 QX9P\n',
    'K7M2-QX9P',
    'K7M2–QX9P',
    'https://strumcue.test/join/K7M2QX9P?from=mail',
    'Join me on Strumcue: strumcue://join/K7M2QX9P. See you on Friday',
  ])('parses %j', (text) => {
    expect(inviteCodeSchema.parse(text)).toBe(CODE);
  });

  it.each([
    ['', 'Enter the code'],
    ['K7M2', '8 letters and numbers'],
    ['K7M2QX9PP', '8 letters and numbers'],
    ['K7M2QX90', 'never 0, O, 1 or I'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
  });
});

describe('getInviteUrlCode', () => {
  it.each([
    'https://strumcue.test/join/K7M2QX9P',
    'https://strumcue.test/join/k7m2qx9p/?from=mail',
    'strumcue://join/K7M2QX9P',
    'strumcue:///join/K7M2QX9P',
  ])('returns the code of %s', (url) => {
    expect(getInviteUrlCode(url)).toBe(CODE);
  });

  it.each([
    'file:///Documents/join/K7M2QX9P',
    'content://downloads/join/K7M2QX9P',
    'strumcue://oauth?state=/join/K7M2QX9P',
    'com.strumcue.app:/oauth2redirect?code=K7M2QX9P',
    'https://strumcue.test/',
  ])('returns null for %s', (url) => {
    expect(getInviteUrlCode(url)).toBeNull();
  });
});
