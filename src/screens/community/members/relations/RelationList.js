import { ConnectionNotice } from '../../../../components/remote/ConnectionNotice';
import { RemoteContent } from '../../../../components/remote/RemoteContent';
import { CardRow } from '../../../../components/ui/CardRow';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { Notice } from '../../../../components/ui/Notice';
import { ScreenBody } from '../../../../components/ui/Screen';
import { SectionLabel } from '../../../../components/ui/SectionLabel';
import { Column } from '../../../../components/ui/Stack';
import { VirtualList } from '../../../../components/ui/VirtualList';
import { sizes, spacingScale } from '../../../../constants/tokens';
import { useHasFeature } from '../../../../hooks/useHasFeature';
import { useRemoteQuery } from '../../../../hooks/useRemoteQuery';
import { useStyles } from '../../../../hooks/useStyles';
import { formatCount } from '../../../../lib/format';
import { sortDocuments } from '../../../../lib/remote/queries';
import { RelationRow } from './RelationRow';

const NO_POSITION_TRACKING = { disabled: true };

/** The follows or blocks of `getQuery`, newest first. Their field `memberIdField` names the other player. */
export function RelationList({ getQuery, memberIdField, subject, emptyViewProps, ...rowProps }) {
  const styles = useStyles(createStyles);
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
    return (
      <Column isFlexible style={styles.column}>
        <VirtualList
          data={sortDocuments(result.documents, ['createdAt', 'desc'])}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          ListHeaderComponent={
            <Column gap="sm" style={styles.header}>
              {notice}
              {!hasCommunity && <Notice message="Other players’ names are shown with Premium." />}
              <SectionLabel label={formatCount(result.documents.length, 'player')} />
            </Column>
          }
          maintainVisibleContentPosition={NO_POSITION_TRACKING}
          contentContainerStyle={styles.content}
        />
      </Column>
    );
  }

  return (
    <RemoteContent results={[result]} subject={subject}>
      {renderRelations}
    </RemoteContent>
  );
}

const createStyles = ({ gutter }) => ({
  column: { width: '100%', maxWidth: sizes.contentWidth + 2 * gutter, alignSelf: 'center' },
  header: { paddingBottom: spacingScale.md },
  // CardRow and its content both have vertical padding.
  rowContent: { marginVertical: -spacingScale.sm },
  content: { paddingHorizontal: gutter, paddingBottom: spacingScale.xl },
});
