import { useState } from 'react';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { useAppStore } from '../../contexts/StoresContext';
import { EmptyLibrary } from './list/EmptyLibrary';
import { SampleSheet } from './list/SampleSheet';
import { SongBrowser } from './list/SongBrowser';
import { useIncomingFiles } from './useIncomingFiles';

export function SongListScreen({ navigation }) {
  useIncomingFiles();
  const hasSongs = useAppStore('songs', ({ songs }) => songs.length > 0);
  const [isSampleSheetVisible, setIsSampleSheetVisible] = useState(false);
  return (
    <Screen hasBottomBar>
      <TabHeader title="Library">
        {hasSongs && (
          <IconButton
            icon="share-outline"
            accessibilityLabel="Export all"
            onPress={() => navigation.navigate('Export')}
          />
        )}
      </TabHeader>
      {hasSongs ? (
        <SongBrowser />
      ) : (
        <EmptyLibrary onShowSamples={() => setIsSampleSheetVisible(true)} />
      )}
      <SampleSheet
        isVisible={isSampleSheetVisible}
        onClose={() => setIsSampleSheetVisible(false)}
      />
    </Screen>
  );
}
