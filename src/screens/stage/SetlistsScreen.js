import { useRef, useState } from 'react';
import { EmptyView } from '../../components/ui/EmptyView';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { ShortcutCard } from '../../components/ui/ShortcutCard';
import { Row } from '../../components/ui/Stack';
import { TabHeader } from '../../components/ui/TabHeader';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { useSetting } from '../../hooks/useSetting';
import { SetlistNameSheet } from './SetlistNameSheet';
import { FeaturedSetlist } from './setlists/FeaturedSetlist';
import { SetlistCard } from './setlists/SetlistCard';

export function SetlistsScreen({ navigation }) {
  const setlists = useAppStore('setlists', (state) => state.setlists);
  const { assertRoomFor, createSetlist } = useStoreActions('setlists');
  const [lastSetlistId] = useSetting('lastSetlistId');
  const runAction = useRunAction();
  const [isNaming, setIsNaming] = useState(false);
  const createdSetlistRef = useRef(null);
  const featuredSetlist = setlists.find(({ id }) => id === lastSetlistId) ?? setlists[0];
  const otherSetlists = setlists.filter((setlist) => setlist !== featuredSetlist);

  async function handleNewSetlist() {
    if (await runAction(() => assertRoomFor(1))) setIsNaming(true);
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
      <ScreenBody>
        {featuredSetlist ? (
          <FeaturedSetlist
            setlist={featuredSetlist}
            isLastOpened={featuredSetlist.id === lastSetlistId}
          />
        ) : (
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
        )}
        {otherSetlists.length > 0 && <SectionLabel label="More setlists" />}
        {otherSetlists.map((setlist) => (
          <SetlistCard key={setlist.id} setlist={setlist} />
        ))}
        <SectionLabel label="Before you play" />
        <Row gap="md" align="stretch">
          <ShortcutCard
            icon="speedometer"
            color="accentSecondaryText"
            title="Tuner"
            subtitle="Check every string"
            onPress={() => navigation.navigate('Tuner')}
          />
          <ShortcutCard
            icon="contrast"
            color="warning"
            title="Stage display"
            subtitle="Size, theme, pedals"
            onPress={() => navigation.navigate('StageDisplay')}
          />
        </Row>
      </ScreenBody>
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
