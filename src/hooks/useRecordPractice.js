import { useCallback } from 'react';
import { useStoreActions } from '../contexts/StoresContext';
import { useRunAction } from './useRunAction';

/** Returns a stable `recordPractice()`, which adds today to the streak. Repeated calls write nothing. */
export function useRecordPractice() {
  const { recordPractice } = useStoreActions('practiceDays');
  const runAction = useRunAction();
  return useCallback(() => runAction(recordPractice), [runAction, recordPractice]);
}
