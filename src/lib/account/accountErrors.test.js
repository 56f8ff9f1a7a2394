import { translateAccountError } from './accountErrors';

it.each(['auth/invalid-credential', 'auth/wrong-password', 'auth/user-not-found'])(
  'translates %s to wrong-credentials',
  (code) => {
    expect(translateAccountError({ code }).code).toBe('wrong-credentials');
  },
);

it('prefers the reason of a refusal to its code', () => {
  expect(
    translateAccountError({ code: 'functions/unavailable', details: { reason: 'delivery-failed' } })
      .code,
  ).toBe('delivery-failed');
});

it.each([
  [30 * 1000, '1 minute'],
  [90 * 60 * 1000, '2 hours'],
])('states retryAfterMs %i as %s', (retryAfterMs, expectedText) => {
  expect(
    translateAccountError({ details: { reason: 'rate-limited', retryAfterMs } }).message,
  ).toContain(expectedText);
});

it('asks for a new code when no attempt remains', () => {
  expect(
    translateAccountError({ details: { reason: 'code-incorrect', remainingAttemptCount: 0 } })
      .message,
  ).toContain('new code');
});

it('returns an unknown error unchanged', () => {
  const error = new TypeError('undefined is not a function');
  expect(translateAccountError(error)).toBe(error);
});
