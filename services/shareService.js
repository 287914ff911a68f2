import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { recordSystemDialog } from '../store/systemDialogStore';

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared-files');
}

// The file stays until deleteSharedFiles, since the receiving app can read it after this returns.
async function shareFile({ fileName, content }, fileType) {
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  recordSystemDialog();
  await shareAsync(file.uri, fileType);
}

export const shareService = {
  shareText(message) {
    recordSystemDialog();
    return Share.share({ message });
  },

  shareJsonFile: (file) => shareFile(file, { mimeType: 'application/json', UTI: 'public.json' }),
  sharePdfFile: (file) => shareFile(file, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
