import { requireOptionalNativeModule } from 'expo';
import type { CutoutService, Subject } from '../services';

interface SubjectCutoutModule {
  isSupported(): boolean;
  cutOutSubjects(photoUri: string, outputDirectoryUri: string): Promise<Subject[]>;
}

// Null on Android, where modules/subject-cutout has no implementation.
const nativeModule = requireOptionalNativeModule<SubjectCutoutModule>('SubjectCutout');

export function createCutoutService(outputDirectoryUri: string): CutoutService {
  return {
    isSupported: () => nativeModule?.isSupported() ?? false,
    cutOutSubjects: async (uri) =>
      (await nativeModule?.cutOutSubjects(uri, outputDirectoryUri)) ?? [],
  };
}
