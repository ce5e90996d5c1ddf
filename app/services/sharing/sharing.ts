// The phone's share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from './types';

const folder = () => new Directory(Paths.cache, 'shared');

export const sharing: Sharing = {
  // The file stays afterwards: on Android the receiving app may read it after the sheet has closed.
  async shareJson(fileName, text) {
    const file = new File(folder(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  forget() {
    const shared = folder();
    if (shared.exists) shared.delete();
  },
};
