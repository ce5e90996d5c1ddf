// The phone's video folder.
import { requireOptionalNativeModule } from 'expo';
import { getInfoAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { createPhoneFiles } from './phoneFiles';
import type { VideoFiles } from './types';

/** modules/video-files, on iOS only. Android's backup rules already leave out the app's files. */
const ios = requireOptionalNativeModule<{
  excludeFromBackup(folderUri: string): void;
  md5(fileUri: string): Promise<string>;
}>('VideoFiles');

export const videoFiles: VideoFiles = createPhoneFiles({
  resumesFrom: Platform.OS === 'android' ? 'partLength' : 'pauseData',
  excludeFromBackup: (folderUri) => ios?.excludeFromBackup(folderUri),
  async checksumOf(fileUri) {
    // The library's call streams the file on Android, but on iOS would load all of it into memory.
    if (ios) return ios.md5(fileUri);
    const info = await getInfoAsync(fileUri, { md5: true });
    return info.exists ? (info.md5 ?? '') : '';
  },
});
