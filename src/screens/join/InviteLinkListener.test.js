import { act, screen } from '@testing-library/react-native';
import { createGigData } from '../../../tests/support/gigFixtures';
import { renderApp } from '../../../tests/support/renderApp';
import { createGigState } from '../../lib/stage/gigState';

it('opens Join although a gig that is too old to resume is stored', async () => {
  const data = createGigData();
  const gig = [{ id: 'current', value: createGigState({ songId: 'Opener' }, 0) }];
  const { links } = await renderApp({ ...data, records: { ...data.records, gig } });
  await act(async () => links.emitUrl('https://strumcue.test/join/K7MQ4XRD'));
  expect(await screen.findByText('Join a teacher')).toBeOnTheScreen();
});
