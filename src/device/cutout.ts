import { requireOptionalNativeModule } from 'expo';
import type { CutoutService } from '../services';

// Null on Android, where modules/subject-cutout has no implementation.
const nativeModule = requireOptionalNativeModule<CutoutService>('SubjectCutout');

export const cutout: CutoutService = {
  isSupported: () => nativeModule?.isSupported() ?? false,
  cutOutSubjects: async (uri) => (await nativeModule?.cutOutSubjects(uri)) ?? [],
};
