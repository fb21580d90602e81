import type { ServiceContext } from '../context';
import type { DirectoryService } from '../directory/DirectoryService';

/** The latest positions of teammates and vehicles. */
export class PositionService {
  constructor(
    private readonly context: ServiceContext,
    private readonly directory: DirectoryService,
  ) {}
}
