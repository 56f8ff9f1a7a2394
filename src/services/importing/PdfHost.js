import { toBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

// The bridge turns each message into a script, so a 20 MB file travels in parts.
const CHUNK_BYTE_COUNT = 768 * 1024;

function postBytes(webView, bytes) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = offset + CHUNK_BYTE_COUNT;
    const base64 = toBase64(bytes.subarray(offset, endOffset));
    webView.postMessage(JSON.stringify({ base64, isLast: endOffset >= bytes.length }));
  }
}

function PdfPage({ WebView, html, job, onCrash }) {
  const webViewRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const source = useMemo(() => ({ html }), [html]);
  useEffect(() => {
    if (isLoaded && job) postBytes(webViewRef.current, job.bytes);
  }, [isLoaded, job]);

  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={webViewRef}
        source={source}
        originWhitelist={['about:*']}
        onLoad={() => setIsLoaded(true)}
        onMessage={({ nativeEvent }) => job?.handleMessage(JSON.parse(nativeEvent.data))}
        onError={onCrash}
        onContentProcessDidTerminate={onCrash}
        onRenderProcessGone={onCrash}
      />
    </View>
  );
}

/** The invisible WebView that runs the jobs in the `store` of createPdfReader. */
export function PdfHost({ store, WebView }) {
  const { html, job, pageKey } = useStore(store);
  const handleCrash = () => (job ? job.handleCrash() : store.setState({ html: null }));
  return (
    html && <PdfPage key={pageKey} WebView={WebView} html={html} job={job} onCrash={handleCrash} />
  );
}

const styles = StyleSheet.create({
  // iOS suspends the scripts of a WebView that has no size.
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
