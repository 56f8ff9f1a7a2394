import { createContext, useContext } from 'react';
import { useGigState } from './useGigState';

const GigContext = createContext(null);

/** A song change renders only the components that call useGig, and none of the layout around them. */
export function GigProvider({ params, children }) {
  return <GigContext value={useGigState(params)}>{children}</GigContext>;
}

/** Returns the state and commands of the running gig (see useGigState). */
export const useGig = () => useContext(GigContext);
