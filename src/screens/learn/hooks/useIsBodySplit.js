import { useWindowLayout } from '../../../hooks/useWindowLayout';

/** Returns whether SplitBody has two panes. In portrait a fretboard needs the whole width. */
export function useIsBodySplit() {
  const { isSplit, isLandscape } = useWindowLayout();
  return isSplit && isLandscape;
}
