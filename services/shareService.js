import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared-files');
}

export const shareService = {
  shareText: (message) => Share.share({ message }),

  // The file stays until deleteSharedFiles, since the receiving app can read it after this returns.
  async shareJsonFile({ fileName, content }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
