import type { ServiceContext } from '../context';
import type { DirectoryService } from '../directory/DirectoryService';

/** Conversations, messages and acknowledgements. */
export class MessagingService {
  constructor(
    private readonly context: ServiceContext,
    private readonly directory: DirectoryService,
  ) {}
}
