/** What the widget shows from `startsAt` until the next frame. Every text is already translated. */
export type WidgetFrame = {
  /** Milliseconds since the epoch. */
  startsAt: number;
  heading: string;
  title: string;
  detail: string;
  footer: string;
  /** The deep link that a tap opens. */
  url: string;
};

/** `frames` are in ascending order of `startsAt`. The native widgets decode this shape. */
export type WidgetSnapshot = { frames: WidgetFrame[] };

export interface Widget {
  setSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  clearSnapshot(): Promise<void>;
}
