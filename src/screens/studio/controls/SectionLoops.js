import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { spacingScale } from '../../../constants/tokens';
import { isSameLoop, listSectionLoops } from '../../../lib/playback/loops';

const MAX_SECTION_COUNT = 40;

/** A button for each section. `onChange` receives its loop, or null if it is looped already. */
export function SectionLoops({ chart, loop, onChange }) {
  const sections = useMemo(() => listSectionLoops(chart).slice(0, MAX_SECTION_COUNT), [chart]);
  if (sections.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {sections.map((section) => {
        const isLooped = isSameLoop(section.loop, loop);
        return (
          <Button
            key={section.loop.startBar}
            label={section.label}
            accessibilityLabel={`${isLooped ? 'Stop looping' : 'Loop'} ${section.label}`}
            variant={isLooped ? 'active' : 'raised'}
            isCompact
            onPress={() => onChange(isLooped ? null : section.loop)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 }, content: { gap: spacingScale.sm } });
