import { useRef, useState } from 'react';
import { EmptyView } from '../../components/ui/EmptyView';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { SetlistNameSheet } from './SetlistNameSheet';
import { SetlistOverview } from './setlists/SetlistOverview';
import { StageShortcuts } from './setlists/StageShortcuts';

export function SetlistsScreen({ navigation }) {
  const setlists = useAppStore('setlists', (state) => state.setlists);
  const { assertCapacity, createSetlist } = useStoreActions('setlists');
  const runAction = useRunAction();
  const [isNaming, setIsNaming] = useState(false);
  const createdSetlistRef = useRef(null);

  async function handleNewSetlist() {
    if (await runAction(() => assertCapacity(1))) setIsNaming(true);
  }

  async function handleSubmitName(name) {
    createdSetlistRef.current = await createSetlist(name);
  }

  function handleSheetClosed() {
    if (createdSetlistRef.current)
      navigation.navigate('SetlistEditor', { setlistId: createdSetlistRef.current.id });
    createdSetlistRef.current = null;
  }

  return (
    <Screen hasBottomBar>
      <TabHeader title="Stage">
        <IconButton icon="add" accessibilityLabel="New setlist" onPress={handleNewSetlist} />
      </TabHeader>
      {setlists.length > 0 ? (
        <SetlistOverview setlists={setlists} />
      ) : (
        <ScreenBody>
          <EmptyView
            icon="mic"
            color="warning"
            title="No setlists yet"
            message="Put your songs in order, then play the whole gig from one screen that scrolls in time."
            action={{
              label: 'Create a setlist',
              icon: 'add',
              variant: 'filled',
              onPress: handleNewSetlist,
            }}
          />
          <StageShortcuts />
        </ScreenBody>
      )}
      <SetlistNameSheet
        title="New setlist"
        submitLabel="Create"
        isVisible={isNaming}
        onSubmit={handleSubmitName}
        onClose={() => setIsNaming(false)}
        onClosed={handleSheetClosed}
      />
    </Screen>
  );
}
