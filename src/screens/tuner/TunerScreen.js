import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { CardList } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { FLEXIBLE } from '../../components/ui/Stack';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { spacingScale } from '../../constants/tokens';
import { TUNINGS } from '../../constants/tunings';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useSetting } from '../../hooks/useSetting';
import { joinDetails } from '../../lib/format';
import { formatNoteLetter } from '../../lib/tuner/readings';
import { Headstock } from './Headstock';
import { MicrophoneProblem } from './MicrophoneProblem';
import { TunerReadout } from './TunerReadout';
import { useTuner } from './useTuner';
import { useTunerLayout } from './useTunerLayout';

const TUNING_OPTIONS = Object.entries(TUNINGS).map(([id, { name }]) => ({
  value: id,
  label: name,
}));

export function TunerScreen() {
  const [tuningId, saveTuningId] = useSetting('tuningId');
  const { name, notes } = TUNINGS[tuningId];
  const tuner = useTuner(notes);
  const { isTablet } = useAppearance();
  const { isSideBySide, isCompact, scale, gaugeWidth } = useTunerLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { status, reading, chosenIndex } = tuner;
  const hasProblem = status === 'refused' || status === 'unavailable';

  async function chooseTuning(id) {
    if (id !== tuningId && (await saveTuningId(id))) tuner.resetProgress();
  }

  const tuningActions = Object.entries(TUNINGS).map(([id, tuning]) => ({
    label: tuning.name,
    subtitle: tuning.notes.map(formatNoteLetter).join('  '),
    isSelected: id === tuningId,
    onPress: () => chooseTuning(id),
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
      <ScreenBody isWide>
        {isTablet && (
          <SegmentedControl
            accessibilityLabel="Tuning"
            options={TUNING_OPTIONS}
            value={tuningId}
            onChange={chooseTuning}
          />
        )}
        <View style={[styles.instruments, isSideBySide && styles.sideBySide]}>
          <View style={isSideBySide && FLEXIBLE}>
            {hasProblem ? (
              <MicrophoneProblem status={status} onRetry={tuner.retryListening} />
            ) : (
              <TunerReadout tuner={tuner} notes={notes} width={gaugeWidth} />
            )}
          </View>
          <View style={isSideBySide && FLEXIBLE}>
            <Headstock
              notes={notes}
              activeIndex={chosenIndex ?? reading?.stringIndex}
              tunedIndexes={tuner.tunedIndexes}
              scale={scale}
              onPressString={tuner.chooseString}
            />
          </View>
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
              icon={isCompact ? undefined : 'mic'}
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
