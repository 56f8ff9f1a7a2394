import { ScrollView, StyleSheet } from 'react-native';
import { getErrorMessage } from '../../lib/errors';
import { EmptyView, ErrorView } from '../ui/EmptyView';
import { LoadingIndicator } from '../ui/LoadingIndicator';

function MissingContent({ missingResults, subject }) {
  const retry = () => missingResults.forEach((result) => result.retry());
  const failedResult = missingResults.find(({ status }) => status === 'failed');
  if (failedResult) {
    return (
      <ErrorView
        title={`We could not load ${subject}`}
        message={getErrorMessage(failedResult.error)}
        onRetry={retry}
      />
    );
  }
  if (missingResults.some(({ status }) => status === 'offline')) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        color="warning"
        title="You’re offline"
        message={`Connect to the internet to see ${subject}.`}
        action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
      />
    );
  }
  return <LoadingIndicator label={`Loading ${subject}`} />;
}

/**
 * Renders `children()` once each of `results` (useRemoteQuery) has documents. Until then it shows the
 * loading, offline or error state. `subject` names the content, such as "your students".
 */
export function RemoteContent({ results, subject, children }) {
  const missingResults = results.filter(({ documents }) => documents === null);
  if (missingResults.length === 0) return children();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MissingContent missingResults={missingResults} subject={subject} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
