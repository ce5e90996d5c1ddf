// The phone's video folder.
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createPhoneFiles } from './phoneFiles';
import type { VideoFiles } from './types';

// iOS only (modules/backup-exclusion). Android's backup rules already leave out the app's files.
const backup = requireOptionalNativeModule<{ exclude(folderUri: string): void }>('BackupExclusion');

export const videoFiles: VideoFiles = createPhoneFiles({
  resumesFrom: Platform.OS === 'android' ? 'partLength' : 'pauseData',
  excludeFromBackup: (folderUri) => backup?.exclude(folderUri),
});
