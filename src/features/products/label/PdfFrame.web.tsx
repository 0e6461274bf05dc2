import { useEffect, useRef, type ReactNode } from 'react';

import type { PdfFrameProps } from './PdfFrameProps';

/** Uses the phone's viewer page, because mobile browsers draw no PDF inside a frame. */
export function PdfFrame({ html, title, onMessage }: PdfFrameProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function forwardMessage(event: MessageEvent): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={title}
      srcDoc={html}
      sandbox="allow-scripts"
      style={{ flex: 1, border: 0 }}
    />
  );
}
