// Downloads, and the player's choice between them and streaming, bound to the real device.
import { videoFiles } from '../../services/files/live';
import { network } from '../../services/network/network';
import { requestLink } from '../catalogue/live';
import { liveContext } from '../liveContext';

import { createDownloads } from './downloads';
import { createSources } from './sources';

const retryDelaysMs = [1000, 2000, 5000, 15_000, 30_000];

export const downloads = createDownloads(liveContext, {
  files: videoFiles,
  network,
  requestLink,
  retryDelaysMs,
});
export const findSource = createSources(liveContext, { network, requestLink, downloads });
