import type { StoreServices } from '../../src/data/store';

/** These methods touch no file. */
const PURE_METHODS = ['getUri', 'resize', 'rotate', 'release'];
const SQL_METHODS = ['execute', 'query'];

function interceptMethods(service, beforeStep) {
  const intercepted = { ...service };
  for (const [name, method] of Object.entries(service)) {
    if (typeof method !== 'function' || PURE_METHODS.includes(name)) continue;
    intercepted[name] = async (...parameters) => {
      beforeStep(SQL_METHODS.includes(name) ? parameters[0] : name);
      return method(...parameters);
    };
  }
  return intercepted;
}

/**
 * Calls `beforeStep` before every SQL statement, file access and image operation of `services`,
 * with the statement's text or the method's name. When it throws, the step fails with no effect.
 */
export function interceptSteps(
  services: StoreServices,
  beforeStep: (step: string) => void,
): StoreServices {
  const { files, images, clock, openDatabase } = services;
  const openImage = async (uri) => interceptMethods(await images.openImage(uri), beforeStep);
  return {
    clock,
    files: interceptMethods(files, beforeStep),
    images: interceptMethods({ ...images, openImage }, beforeStep),
    openDatabase: async () => interceptMethods(await openDatabase(), beforeStep),
  };
}
