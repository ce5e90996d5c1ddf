// Sign videos and lessons as users get them: the catalogue, links and the files.
import type { Subject } from '../subject';

import { catalogueRoutes } from './catalogueRoutes';
import { fileRoute } from './fileRoute';
import { dropExpiredGrants } from './grants';
import { seedClips } from './seed';

export const contentSubject: Subject = {
  routes(api, context) {
    catalogueRoutes(api, context);
    fileRoute(api, context);
    context.jobs.add('drop expired media grants', 3_600_000, () => dropExpiredGrants(context));
  },
  seedDemo: seedClips,
};
