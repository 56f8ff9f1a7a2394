import { exportFiles } from './exportFiles';
import { printer } from './printer';

export function createSharingServices() {
  return { exportFiles, printer };
}
