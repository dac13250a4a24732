import { requireOptionalNativeModule } from 'expo';
import type { CutoutService, Subject } from '../services';
import { temporaryDirectory } from './temporary-files';

interface SubjectCutoutModule {
  isSupported(): boolean;
  cutOutSubjects(photoUri: string, outputDirectoryUri: string): Promise<Subject[]>;
}

// Null on Android, where modules/subject-cutout has no implementation.
const nativeModule = requireOptionalNativeModule<SubjectCutoutModule>('SubjectCutout');

export const cutout: CutoutService = {
  isSupported: () => nativeModule?.isSupported() ?? false,
  cutOutSubjects: async (uri) =>
    (await nativeModule?.cutOutSubjects(uri, temporaryDirectory.uri)) ?? [],
};
