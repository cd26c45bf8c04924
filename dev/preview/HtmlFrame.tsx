import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';

import type { HtmlViewProps } from '../../src/services/quickNoteServices';

const bridgeScript =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") }</script>';

/** Stands in for the WebView. */
export function HtmlFrame({ html, label, onMessage, ref }: HtmlViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const page = useMemo(() => html.replace('<head>', `<head>${bridgeScript}`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => frame.current?.contentWindow?.postMessage(data, '*'),
    requestFocus: () => frame.current?.focus(),
  }));

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>) {
      if (source === frame.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={frame} title={label} srcDoc={page} style={{ flex: 1, border: 0 }} />;
}
