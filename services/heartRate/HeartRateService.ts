import type { ServiceContext } from '../context';
import type { DirectoryService } from '../directory/DirectoryService';
import type { WatchService } from '../watch/WatchService';

/** Heart rate samples, settings and alerts. */
export class HeartRateService {
  constructor(
    private readonly context: ServiceContext,
    private readonly directory: DirectoryService,
    private readonly watch: WatchService,
  ) {}
}
