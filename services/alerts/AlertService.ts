import type { ServiceContext } from '../context';
import type { MessagingService } from '../messaging/MessagingService';
import type { WatchService } from '../watch/WatchService';
import type { PushGateway } from './pushGateway';

/** Raises notifications on the phone and the watch. */
export class AlertService {
  constructor(
    private readonly context: ServiceContext,
    private readonly messaging: MessagingService,
    private readonly watch: WatchService,
    private readonly pushGateway?: PushGateway,
  ) {}
}
