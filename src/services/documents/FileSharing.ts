export interface SharedFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

export interface FileSharing {
  /** How a file reaches the user on this platform. Screens word their action to match. */
  readonly method: 'shareSheet' | 'download';
  shareFile(file: SharedFile): Promise<void>;
}
