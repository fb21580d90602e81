import type { ServiceContext } from '../context';
import type { DirectoryService } from '../directory/DirectoryService';
import type { DispatchFeed } from './dispatchFeed';

/** Incidents from dispatch, and the status of the user's unit. */
export class IncidentService {
  constructor(
    private readonly context: ServiceContext,
    private readonly directory: DirectoryService,
    private readonly dispatchFeed?: DispatchFeed,
  ) {}
}
