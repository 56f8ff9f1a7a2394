import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import { StageSettings } from '../../components/music/StageSettings';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { StageAppearanceProvider } from '../../contexts/AppearanceContext';
import { useStoreActions } from '../../contexts/StoresContext';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { GigBanner } from './gig/GigBanner';
import { GigChart } from './gig/GigChart';
import { GigDock } from './gig/GigDock';
import { GigHeader } from './gig/GigHeader';
import { GigPedals } from './gig/GigPedals';
import { GigSongsSheet } from './gig/GigSongsSheet';
import { GigSummary } from './gig/GigSummary';

import { SilencedToasts } from './gig/SilencedToasts';
import { useGig } from './gig/useGig';
import { useRememberSetlist } from './useRememberSetlist';

/** `route.params` is `{ setlistId, startIndex }`, `{ songId }` or `{ resumedGig }`. */
export function GigScreen({ route, navigation }) {
  useKeepAwake(true);
  useRememberSetlist(route.params.setlistId);
  return (
    <StageAppearanceProvider>
      <StatusBar hidden />
      <NavigationBar hidden />
      <SilencedToasts>
        <Gig params={route.params} navigation={navigation} />
      </SilencedToasts>
    </StageAppearanceProvider>
  );
}

function Gig({ params, navigation }) {
  const gig = useGig(params);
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
      {gig.item ? (
        <>
          <GigHeader gig={gig} onExit={() => navigation.goBack()} onOpenSheet={setSheetName} />
          <Column isFlexible>
            <GigChart gig={gig} />
            <GigBanner gig={gig} />
          </Column>
          <GigDock gig={gig} onOpenSheet={setSheetName} />
        </>
      ) : (
        <GigSummary gig={gig} onFindSong={() => setSheetName('songs')} onFinish={finishGig} />
      )}
      <GigPedals gig={gig} isCovered={sheetName !== null || confirmProps.isVisible} />
      <GigSongsSheet gig={gig} {...getSheetProps('songs')} />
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
