import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { Column } from '../../../components/ui/Stack';
import { formatByteCount } from '../../../lib/archive/formatByteCount';

const SHARE_ICON = <Icon name="share-outline" color="accentText" size="lg" />;

const getMessage = (fileCount) =>
  fileCount === 1
    ? 'If you have not saved or sent it yet, tap the zip below. Strumcue does not keep a copy.'
    : `One zip holds up to 4 GB, so there are ${fileCount}. Tap each to save or send it. They restore in any order.`;

export function ExportResult({ files, onShare }) {
  const navigation = useNavigation();
  return (
    <>
      <ScreenBody>
        <Column style={styles.result}>
          <Column>
            <EmptyView
              icon="checkmark"
              color="success"
              title="Your export is ready"
              message={getMessage(files.length)}
            />
          </Column>
          <CardList>
            {files.map((file) => (
              <ListRow
                key={file.uri}
                icon="archive"
                title={file.name}
                subtitle={formatByteCount(file.size)}
                trailing={SHARE_ICON}
                onPress={() => onShare(file)}
              />
            ))}
          </CardList>
        </Column>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ result: { flexGrow: 1, justifyContent: 'center' } });
