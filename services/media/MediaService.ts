import type { ServiceContext } from '../context';
import type { DirectoryService } from '../directory/DirectoryService';
import type { MessagingService } from '../messaging/MessagingService';
import type { TrackingService } from '../tracking/TrackingService';

/** Stores, uploads and downloads photos and videos. */
export class MediaService {
  constructor(
    private readonly context: ServiceContext,
    private readonly directory: DirectoryService,
    private readonly messaging: MessagingService,
    private readonly tracking: TrackingService,
  ) {}
}
