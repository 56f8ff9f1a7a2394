import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { CardList } from '../../components/ui/Card';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { FLEXIBLE, Row } from '../../components/ui/Stack';
import { sizes } from '../../constants/tokens';
import { getLineTitle, getSectionName } from '../../lib/timing/timedSections';

const LINE_COUNT = 5;

/** The lines that follow the current one, each with its section where a new one starts. */
export function UpcomingLines({ tapping: { chart, steps, taps } }) {
  const firstIndex = taps.length + 1;
  const upcomingSteps = steps.slice(firstIndex, firstIndex + LINE_COUNT);
  if (upcomingSteps.length === 0) return null;
  return (
    <>
      <SectionLabel label="Coming up" />
      <CardList>
        {upcomingSteps.map(({ lineIndex, sectionIndex }, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <AppText
              variant="heading"
              color={index === 0 ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={FLEXIBLE}
            >
              {getLineTitle(chart.lines[lineIndex])}
            </AppText>
            {sectionIndex !== steps[firstIndex + index - 1].sectionIndex && (
              <AppText
                variant="overline"
                color="textSecondary"
                numberOfLines={1}
                style={styles.section}
              >
                {getSectionName(chart, sectionIndex)}
              </AppText>
            )}
          </Row>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.row }, section: { maxWidth: '40%' } });
