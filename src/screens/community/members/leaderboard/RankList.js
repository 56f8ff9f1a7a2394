import { AppText } from '../../../../components/ui/AppText';
import { Card, CardList } from '../../../../components/ui/Card';
import { SectionLabel } from '../../../../components/ui/SectionLabel';
import { Column } from '../../../../components/ui/Stack';
import { Touchable } from '../../../../components/ui/Touchable';
import { PODIUM_SIZE } from '../../../../lib/members/leaderboard';
import { LEADERBOARD_SIZE } from '../../../../lib/members/queries';
import { RankRow } from './RankRow';
import { useEntryControl } from './useEntryControl';

function RankButton({ entry }) {
  const { accessibilityLabel, onPress } = useEntryControl(entry);
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <RankRow entry={entry} />
    </Touchable>
  );
}

/** The `entries` (listLeaderboardEntries) that follow the podium. */
export function RankList({ entries }) {
  const listedEntries = entries.slice(PODIUM_SIZE);
  return (
    <Column gap="md">
      <SectionLabel
        label={`Top ${LEADERBOARD_SIZE}`}
        value="+10 a lesson · +5 a copy"
        valueColor="textSecondary"
      />
      {listedEntries.length > 0 ? (
        <CardList>
          {listedEntries.map((entry) => (
            <RankButton key={entry.id} entry={entry} />
          ))}
        </CardList>
      ) : (
        <Card>
          <Column gap="xs">
            <AppText variant="bodyStrong" align="center">
              {entries.length === 0 ? 'Be the first on the board' : 'There’s room for more'}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              Pass a lesson, or share a song.
            </AppText>
          </Column>
        </Card>
      )}
    </Column>
  );
}
