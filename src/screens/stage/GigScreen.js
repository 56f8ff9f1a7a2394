import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import { StageSettings } from '../../components/music/StageSettings';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen } from '../../components/ui/Screen';
import { StageAppearanceProvider } from '../../contexts/AppearanceContext';
import { useStoreActions } from '../../contexts/StoresContext';
import { useClearEarlierToast } from '../../hooks/useClearEarlierToast';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePauseSync } from '../../hooks/usePauseSync';
import { GigContent } from './gig/GigContent';
import { GigProvider } from './gig/GigContext';
import { GigPedals } from './gig/GigPedals';
import { GigSongsSheet } from './gig/GigSongsSheet';
import { SilencedToasts } from './gig/SilencedToasts';
import { useRememberSetlist } from './useRememberSetlist';

/** `route.params` is `{ setlistId, startIndex }`, `{ songId }` or `{ resumedGig }`. */
export function GigScreen({ route, navigation }) {
  useClearEarlierToast();
  usePauseSync();
  useKeepAwake(true);
  useRememberSetlist(route.params.setlistId);
  return (
    <StageAppearanceProvider>
      <StatusBar hidden />
      <NavigationBar hidden />
      <SilencedToasts>
        <GigProvider params={route.params}>
          <Gig navigation={navigation} />
        </GigProvider>
      </SilencedToasts>
    </StageAppearanceProvider>
  );
}

function Gig({ navigation }) {
  const { clearGig } = useStoreActions('gig');
  const { leaveScreen, confirmProps } = useLeaveGuard(true);

  // "songs", "settings" or null.
  const [sheetName, setSheetName] = useState(null);
  const getSheetProps = (name) => ({
    isVisible: sheetName === name,
    onClose: () => setSheetName(null),
  });

  function finishGig() {
    clearGig();
    leaveScreen(() => navigation.goBack());
  }

  return (
    <Screen>
      <GigContent onOpenSheet={setSheetName} onFinish={finishGig} />
      <GigPedals isCovered={sheetName !== null || confirmProps.isVisible} />
      <GigSongsSheet {...getSheetProps('songs')} />
      <BottomSheet title="Stage display" doneLabel="Done" {...getSheetProps('settings')}>
        <StageSettings />
      </BottomSheet>
      <ConfirmSheet
        title="Leave gig mode?"
        message="The set timer stops, and so does anything that is playing."
        confirmLabel="Leave"
        cancelLabel="Keep playing"
        {...confirmProps}
        onConfirm={finishGig}
      />
    </Screen>
  );
}
