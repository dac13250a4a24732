import type { CutoutService } from '../../src/services';

export function createCutoutService(isSupported: boolean): CutoutService {
  return { isSupported: () => isSupported, cutOutSubjects: async () => [] };
}
