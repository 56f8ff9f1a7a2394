import { createStore } from 'zustand/vanilla';
import { gigStateSchema } from '../../lib/stage/gigState';
import { createSingleRecord } from '../createSingleRecord';

/** Stores the running gig, so that it can resume after the app was killed. */
export function createGigStore({ database }) {
  return createStore((setState) => {
    let storedGig = null;
    const record = createSingleRecord({
      database,
      name: 'gig',
      schema: gigStateSchema.nullable(),
      defaultValue: null,
      onChange: (gig) => {
        storedGig = gig;
      },
    });

    // Never rejects: a full disk must not interrupt a performance.
    const writeGig = (gig) =>
      record.saveValue(() => gig).catch((error) => console.warn('Saving the gig failed', error));

    return {
      /** The gig that was running when the app last stopped, until it is resumed or discarded. */
      interruptedGig: null,
      async loadState() {
        await record.loadValue();
        setState({ interruptedGig: storedGig });
      },
      saveGig(gig) {
        setState({ interruptedGig: null });
        return writeGig(gig);
      },
      clearGig() {
        setState({ interruptedGig: null });
        return writeGig(null);
      },
    };
  });
}
