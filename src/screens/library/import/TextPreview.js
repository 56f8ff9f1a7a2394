import { useMemo } from 'react';
import { ErrorView } from '../../../components/ui/EmptyView';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { VirtualList } from '../../../components/ui/VirtualList';
import { spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { listPreviewRows, replaceItemText } from '../../../lib/library/importPreview';
import { useSettledText } from '../editor/useSettledText';
import { PreviewRow } from './PreviewRow';

/** The read-only rows of `item` with `text` as its source, while that text is edited. */
export function TextPreview({ item, text }) {
  const styles = useStyles(createStyles);
  const settledText = useSettledText(text);
  const editedItem = useMemo(() => replaceItemText(item, settledText), [item, settledText]);
  const rows = useMemo(() => listPreviewRows(editedItem), [editedItem]);
  if (editedItem.error) return <ErrorView title="No preview" message={editedItem.error.message} />;
  return (
    <VirtualList
      data={rows}
      getItemType={(row) => row.kind}
      renderItem={({ item: { kind, text: rowText }, index }) => (
        <PreviewRow
          row={{ kind, text: rowText }}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      ListHeaderComponent={<SectionLabel label="Preview" />}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.list}
    />
  );
}

const createStyles = ({ gutter }) => ({
  header: { paddingBottom: spacingScale.md },
  list: { paddingHorizontal: gutter, paddingBottom: spacingScale.xl },
});
