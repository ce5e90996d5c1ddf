// The catalogue and its links, bound to the real server.
import { createContentApi } from '../../services/api/content';
import { api, queryClient } from '../../services/api/live';
import { network } from '../../services/network/network';
import { liveContext } from '../liveContext';
import { purchases } from '../purchases/live';

import { createCatalogue } from './catalogue';
import { createLinks } from './links';

const contentApi = createContentApi(api);

export const catalogue = createCatalogue(liveContext, { api: contentApi, queryClient, network });
export const requestLink = createLinks(liveContext, contentApi, purchases);
