// A download in the browser.
import type { Sharing } from './types';

let lastUrl: string | undefined;

export const sharing: Sharing = {
  async shareJson(fileName, text) {
    sharing.forget();
    lastUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: lastUrl, download: fileName }).click();
  },
  forget() {
    if (lastUrl) URL.revokeObjectURL(lastUrl);
  },
};
