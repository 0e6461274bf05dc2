/** `undetermined` means that the system can still show its prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
