export interface PdfFrameProps {
  /** The page from `buildViewerPage`. */
  html: string;
  title: string;
  /** Receives one of `VIEWER_MESSAGES`. */
  onMessage: (message: unknown) => void;
}
