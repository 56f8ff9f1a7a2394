import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { CardList } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { FLEXIBLE } from '../../components/ui/Stack';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { sizes, spacingScale } from '../../constants/tokens';
import { TUNINGS } from '../../constants/tunings';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useSetting } from '../../hooks/useSetting';
import { joinDetails } from '../../lib/format';
import { clampNumber } from '../../lib/numbers';
import { formatNoteLetter } from '../../lib/tuner/readings';
import { Headstock } from './Headstock';
import { MicrophoneProblem } from './MicrophoneProblem';
import { TunerReadout } from './TunerReadout';
import { useTuner } from './useTuner';

// At scale 1 the gauge and the headstock are this wide, and the screen needs this height.
const BASE_WIDTH = 340;
const BASE_HEIGHT = 820;
// At MIN_SCALE the string buttons just keep their touch target.
const MIN_SCALE = 0.74;
const MAX_SCALE = 1.4;

function useTunerLayout() {
  const { width, height } = useWindowDimensions();
  const { gutter } = useAppearance();
  const isSideBySide = width > height && height < BASE_HEIGHT * MIN_SCALE;
  const contentWidth = Math.min(width - 2 * gutter, sizes.contentWidth);
  const scale = Math.min(contentWidth / BASE_WIDTH, height / BASE_HEIGHT);
  return { isSideBySide, scale: clampNumber(scale, MIN_SCALE, MAX_SCALE) };
}

export function TunerScreen() {
  const [tuningId, saveTuningId] = useSetting('tuningId');
  const { name, notes } = TUNINGS[tuningId];
  const tuner = useTuner(notes);
  const { isSideBySide, scale } = useTunerLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { status, reading, chosenIndex } = tuner;
  const hasProblem = status === 'refused' || status === 'unavailable';

  const tuningActions = Object.entries(TUNINGS).map(([id, tuning]) => ({
    label: tuning.name,
    subtitle: tuning.notes.map(formatNoteLetter).join('  '),
    isSelected: id === tuningId,
    async onPress() {
      if (id !== tuningId && (await saveTuningId(id))) tuner.resetProgress();
    },
  }));

  return (
    <Screen>
      <ScreenHeader title="Tuner" subtitle={joinDetails(name, 'A4 = 440 Hz')}>
        <IconButton
          icon="options-outline"
          accessibilityLabel="Choose a tuning"
          onPress={() => setIsSheetVisible(true)}
        />
      </ScreenHeader>
      <ScreenBody>
        <View style={[styles.instruments, isSideBySide && styles.sideBySide]}>
          <View style={isSideBySide && FLEXIBLE}>
            {hasProblem ? (
              <MicrophoneProblem status={status} onRetry={tuner.retryListening} />
            ) : (
              <TunerReadout tuner={tuner} notes={notes} width={BASE_WIDTH * scale} />
            )}
          </View>
          <Headstock
            notes={notes}
            activeIndex={chosenIndex ?? reading?.stringIndex}
            tunedIndexes={tuner.tunedIndexes}
            scale={scale}
            onPressString={tuner.chooseString}
          />
        </View>
        <CardList>
          {hasProblem ? (
            <ListRow
              icon="ear"
              iconColor="accentSecondaryText"
              title="Tune by ear"
              subtitle="Tap a string to hear its note"
            />
          ) : (
            <SwitchRow
              icon={scale > MIN_SCALE ? 'mic' : undefined}
              title="Find the string for me"
              subtitle={
                chosenIndex === null
                  ? 'Or tap a string to hear it'
                  : `Tuning string ${notes.length - chosenIndex} only`
              }
              isOn={chosenIndex === null}
              onChange={tuner.setAutomatic}
            />
          )}
        </CardList>
      </ScreenBody>
      <ActionSheet
        title="Tuning"
        subtitle="From the lowest string"
        actions={tuningActions}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  instruments: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacingScale.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
});
