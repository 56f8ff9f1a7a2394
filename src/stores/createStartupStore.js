import { createStore } from 'zustand/vanilla';

async function runMaintenanceTask(store) {
  try {
    await store.getState().runMaintenance?.();
  } catch (error) {
    console.warn('runMaintenance failed and runs again at the next launch', error);
  }
}

/**
 * Calls `loadState` on each of `stores` that has it. Once all have loaded, it calls their
 * `runMaintenance` in order, in the background. `status` is "loading", "ready" or "failed".
 */
export function createStartupStore({ database, stores }) {
  return createStore((setState) => ({
    status: 'loading',
    error: null,
    isFirstLaunch: false,
    /** The stored text of each record that failed validation. */
    damagedRecords: [],

    async loadApp() {
      setState({ status: 'loading', error: null });
      try {
        const { isFirstLaunch } = await database.open();
        await Promise.all(stores.map((store) => store.getState().loadState?.()));
        setState({
          status: 'ready',
          isFirstLaunch,
          damagedRecords: await database.readDamagedRecords(),
        });
      } catch (error) {
        setState({ status: 'failed', error });
        return;
      }
      for (const store of stores) await runMaintenanceTask(store);
    },
  }));
}
