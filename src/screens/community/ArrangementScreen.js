import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { ScreenBody } from '../../components/ui/Screen';
import { useRemoteQuery, useUid } from '../../hooks/useRemoteQuery';
import { buildArrangementChart } from '../../lib/arrangements/arrangements';
import { getArrangementQuery } from '../../lib/arrangements/queries';
import { formatCopyCount } from '../../lib/arrangements/summarizeArrangement';
import { joinDetails } from '../../lib/format';
import { ArrangementButton } from './arrangement/ArrangementButton';
import { ChartPreview } from './arrangement/ChartPreview';
import { OwnerRow } from './arrangement/OwnerRow';
import { ReportButton } from './arrangement/ReportButton';
import { SongHeading } from './arrangement/SongHeading';
import { MemberPage } from './members/MemberPage';
import { useRelations } from './members/useRelations';

/** `route.params.arrangement` is the feed's entry. It is shown until the server's version arrives. */
export function ArrangementScreen({ route }) {
  const { arrangement } = route.params;
  const isOwn = useUid() === arrangement.ownerId;
  return (
    <MemberPage
      title="Arrangement"
      isOnAnyPlan={isOwn}
      headerAction={!isOwn && <ReportButton arrangementId={arrangement.id} />}
    >
      <CurrentArrangement feedEntry={arrangement} />
    </MemberPage>
  );
}

function CurrentArrangement({ feedEntry }) {
  const navigation = useNavigation();
  const { documents } = useRemoteQuery(() => getArrangementQuery(feedEntry.id));
  const isBlocked = useRelations().blockedIds.has(feedEntry.ownerId);
  const serverVersion = documents?.[0];
  const arrangement = useMemo(
    () => ({ ...feedEntry, ...serverVersion }),
    [feedEntry, serverVersion],
  );
  const { value: chart, error } = useMemo(() => buildArrangementChart(arrangement), [arrangement]);
  const goBack = () => navigation.goBack();

  if (isBlocked || documents?.length === 0) {
    return (
      <ScreenBody>
        <EmptyView
          icon="eye-off-outline"
          title={isBlocked ? 'You blocked this player' : 'No longer shared'}
          message={
            isBlocked
              ? 'Their arrangements are hidden from you.'
              : 'This arrangement has been taken out of the community.'
          }
          action={{ label: 'Go back', onPress: goBack }}
        />
      </ScreenBody>
    );
  }
  return (
    <ChartPreview
      chart={chart}
      fields={arrangement}
      error={error}
      errorTitle="This chart can’t be shown"
      details={
        <>
          <SongHeading
            title={arrangement.title}
            subtitle={joinDetails(arrangement.artist, formatCopyCount(arrangement.copies))}
          />
          <OwnerRow arrangement={arrangement} />
        </>
      }
      actions={
        error ? (
          <Button label="Go back" variant="raised" onPress={goBack} />
        ) : (
          <ArrangementButton arrangement={arrangement} onUnshared={goBack} />
        )
      }
    />
  );
}
