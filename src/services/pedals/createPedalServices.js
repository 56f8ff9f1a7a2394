import { PedalListener } from './PedalListener';

export function createPedalServices() {
  return { pedals: { PedalListener } };
}
