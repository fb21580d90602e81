import { buildBinaries } from '@/dev/server/buildBinaries';

import { exportPreview } from './previewBuild';

export default function buildServerAndPreview(): void {
  // SKIP_BUILD=1 reuses the last build, when only a test has changed.
  if (process.env.SKIP_BUILD) return;
  buildBinaries();
  exportPreview();
}
