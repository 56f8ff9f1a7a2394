import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };</script>`;

/** The part of react-native-webview that PdfHost uses, on an iframe. */
export function FrameWebView({ ref, source, onLoad, onMessage }) {
  const frameRef = useRef(null);
  useImperativeHandle(ref, () => ({
    postMessage: (data) => frameRef.current.contentWindow.postMessage(data, '*'),
  }));
  const handleMessage = useEffectEvent((event) => {
    if (event.source === frameRef.current.contentWindow)
      onMessage({ nativeEvent: { data: event.data } });
  });
  useEffect(() => {
    const listener = (event) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);
  return (
    <iframe
      ref={frameRef}

      srcDoc={source.html + BRIDGE_SCRIPT}
      onLoad={onLoad}
    />
  );
}
