import type { ServiceContext } from '../context';

/** Records and uploads this phone's location. */
export class TrackingService {
  constructor(private readonly context: ServiceContext) {}
}
