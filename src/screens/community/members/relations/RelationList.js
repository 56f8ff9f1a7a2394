import { StyleSheet } from 'react-native';
import { ConnectionNotice } from '../../../../components/remote/ConnectionNotice';
import { RemoteContent } from '../../../../components/remote/RemoteContent';
import { SummaryCard } from '../../../../components/SummaryCard';
import { SummaryList } from '../../../../components/SummaryLayout';
import { CardRow } from '../../../../components/ui/CardRow';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { Notice } from '../../../../components/ui/Notice';
import { ScreenBody } from '../../../../components/ui/Screen';
import { SectionLabel } from '../../../../components/ui/SectionLabel';
import { Column } from '../../../../components/ui/Stack';
import { spacingScale } from '../../../../constants/tokens';
import { useHasFeature } from '../../../../hooks/useHasFeature';
import { useRemoteQuery } from '../../../../hooks/useRemoteQuery';
import { formatCount } from '../../../../lib/format';
import { sortDocuments } from '../../../../lib/remote/queries';
import { RelationRow } from './RelationRow';

/** The follows or blocks of `getQuery`, newest first. Their field `memberIdField` names the other player. */
export function RelationList({
  getQuery,
  memberIdField,
  subject,
  summaryProps,
  emptyViewProps,
  ...rowProps
}) {
  const hasCommunity = useHasFeature('community');
  const result = useRemoteQuery(getQuery);

  const renderRow = ({ item, index }) => (
    <CardRow isFirst={index === 0} isLast={index === result.documents.length - 1}>
      <Column isFlexible style={styles.rowContent}>
        <RelationRow memberId={item[memberIdField]} createdAt={item.createdAt} {...rowProps} />
      </Column>
    </CardRow>
  );

  function renderRelations() {
    const notice = <ConnectionNotice results={[result]} />;
    if (result.documents.length === 0) {
      return (
        <ScreenBody>
          {notice}
          <EmptyView {...emptyViewProps} />
        </ScreenBody>
      );
    }
    const summary = (
      <>
        {notice}
        <SummaryCard title={formatCount(result.documents.length, 'player')} {...summaryProps} />
        {!hasCommunity && <Notice message="Other players’ names are shown with Premium." />}
      </>
    );
    return (
      <SummaryList
        summary={summary}
        listLabel={
          <Column style={styles.listLabel}>
            <SectionLabel label="Newest first" />
          </Column>
        }
        data={sortDocuments(result.documents, ['createdAt', 'desc'])}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
      />
    );
  }

  return (
    <RemoteContent results={[result]} subject={subject}>
      {renderRelations}
    </RemoteContent>
  );
}

const styles = StyleSheet.create({
  listLabel: { paddingBottom: spacingScale.md },
  // CardRow and its content both have vertical padding.
  rowContent: { marginVertical: -spacingScale.sm },
});
