import { Directory, File, Paths } from 'expo-file-system';

/**
 * Returns an unwritten file in an emptied cache directory. The previous export is deleted here
 * and not after sharing, because the receiving app may still read it once the sheet has closed.
 */
export function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, name);
}
