import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { formatCount, joinDetails } from '../../lib/format';
import { formatAccidentals } from '../../lib/music/notes';
import { rankCapoPositions } from '../../lib/music/rankCapoPositions';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { CardList } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { Column } from '../ui/Stack';

const SUGGESTION_COUNT = 3;
const MAX_LISTED_CHORD_COUNT = 6;

function listChords(symbols) {
  const text = symbols.slice(0, MAX_LISTED_CHORD_COUNT).map(formatAccidentals).join('  ');
  return symbols.length > MAX_LISTED_CHORD_COUNT ? `${text} …` : text;
}

/** The three easiest capo positions that keep the sounding key of `chart`, displayed for `capo`. */
export function EasierShapes({ chart, capo, onChange }) {
  const positions = useMemo(
    () => rankCapoPositions(chart, capo).slice(0, SUGGESTION_COUNT),
    [chart, capo],
  );
  if (positions.length === 0) return null;
  return (
    <>
      <SectionLabel
        label="Easiest shapes"
        value={`Still sounds in ${formatAccidentals(chart.soundingKey)}`}
      />
      <CardList>
        {positions.map((position, index) => (
          <ListRow
            key={position.capo}
            role="radio"
            aria-checked={position.capo === capo}
            title={joinDetails(
              position.capo === 0 ? 'No capo' : `Capo ${position.capo}`,
              `${formatAccidentals(position.shapeKey)} shapes`,
            )}
            titleColor={position.capo === capo ? 'accentText' : 'text'}
            subtitle={listChords(position.symbols)}
            leading={
              <Column align="center" style={styles.rank}>
                {position.capo === capo ? (
                  <Icon name="checkmark-circle" color="accentText" />
                ) : (
                  <AppText variant="heading" color={index === 0 ? 'success' : 'textSecondary'}>
                    {index + 1}
                  </AppText>
                )}
              </Column>
            }
            trailing={
              position.barreCount === 0 ? (
                <Badge label="No barres" color="success" />
              ) : (
                <Badge label={formatCount(position.barreCount, 'barre')} />
              )
            }
            onPress={() => onChange(position.capo)}
          />
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: spacingScale.xl } });
