import { act, waitFor } from '@testing-library/react-native';
import { createGigData } from '../../tests/support/gigFixtures';
import { layOutChart, pressControl, renderApp } from '../../tests/support/renderApp';
import { createMemoryDrive } from '../../tests/support/sync/createMemoryDrive';

const CONNECTION = { deviceId: 'phone', provider: 'dropbox', cursor: null, lastSyncAt: null };

it('suspends sync until gig mode is left', async () => {
  const drive = createMemoryDrive();
  const listFiles = jest.spyOn(drive, 'list');
  const data = createGigData();
  const { appState } = await renderApp({
    ...data,
    tier: 'pro',
    records: { ...data.records, syncConnection: [{ id: 'current', value: CONNECTION }] },
    services: { drives: { dropbox: drive } },
  });
  await waitFor(() => expect(listFiles).toHaveBeenCalled());
  await pressControl('Stage', 'tab');
  await pressControl('Start gig');
  await layOutChart();

  listFiles.mockClear();
  await act(() =>
    Promise.all(appState.observeForeground.mock.calls.map(([onForeground]) => onForeground())),
  );
  expect(listFiles).not.toHaveBeenCalled();

  await pressControl('Leave gig mode');
  await pressControl('Leave');
  await waitFor(() => expect(listFiles).toHaveBeenCalled());
});
