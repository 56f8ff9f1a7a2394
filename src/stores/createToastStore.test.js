import { createToastStore } from './createToastStore';

function getToastAfterDismissal(tone) {
  const store = createToastStore();
  store.getState().showToast({ message: 'Hello', tone });
  store.getState().dismissInfoToast();
  return store.getState().toast;
}

describe('dismissInfoToast', () => {
  it('dismisses an info toast', () => {
    expect(getToastAfterDismissal('info')).toBeNull();
  });

  it('keeps an error toast', () => {
    expect(getToastAfterDismissal('error')).toMatchObject({ message: 'Hello' });
  });
});
