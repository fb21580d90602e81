import type { ServiceContext } from '../context';
import type { MessagingService } from '../messaging/MessagingService';

/** The link to the paired watch. */
export class WatchService {
  constructor(
    private readonly context: ServiceContext,
    private readonly messaging: MessagingService,
  ) {}
}
