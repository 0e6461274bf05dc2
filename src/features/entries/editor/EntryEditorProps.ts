import type { Draft, Entry } from '@/src/domain/records';

export interface EntryEditorProps {
  /** The values that the editor starts from. */
  draft: Draft<Entry>;
  /** The stored entry as it was when the editor opened; null for a new entry. */
  original: Entry | null;
  /** Replaces going back after a save. */
  onSaved?: () => void;
}
