import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../tests/support/renderApp';

const HEADLINE = 'From first chord to first gig';

it('is not shown to an installation that has run before', async () => {
  await renderApp();
  expect(screen.queryByText(HEADLINE)).toBeNull();
});

it('is replaced by a file that another app opens', async () => {
  const { incomingFiles } = await renderApp({ isFreshInstall: true });
  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
  incomingFiles.openFile.mockReturnValue(new Promise(() => {}));
  const [onUri] = incomingFiles.subscribe.mock.lastCall;
  await act(async () => onUri('file:///song.cho'));
  expect(screen.queryByText(HEADLINE, { includeHiddenElements: true })).toBeNull();
  expect(incomingFiles.openFile).toHaveBeenCalledWith('file:///song.cho');
});

it('is replaced by an invite link', async () => {
  const { links } = await renderApp({ isFreshInstall: true });
  await act(async () => links.emitUrl(links.getInviteUrl('ABCD2345')));
  expect(screen.queryByText(HEADLINE, { includeHiddenElements: true })).toBeNull();
});
