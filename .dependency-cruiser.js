/** A layer may import only the layers after it. */
const LAYERS = ['features', 'drawing', 'ui', 'data', 'photos', 'domain'];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'features-are-independent',
      from: { path: '^src/features/([^/]+)/' },
      to: { path: '^src/features/', pathNot: '^src/features/$1/' },
    },
    {
      name: 'only-the-app-imports-the-shell',
      from: { path: '^src/', pathNot: '^src/(app\\.tsx|shell/)' },
      to: { path: '^src/shell/' },
    },
    {
      name: 'only-entry-points-import-device',
      from: { pathNot: '^(index\\.ts|dev/index\\.tsx|src/device/)' },
      to: { path: '^src/device/' },
    },
    {
      name: 'no-stand-ins-in-the-app',
      from: { path: '^(index\\.ts|src/)' },
      to: { path: '^(dev|test|bench)/' },
    },
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: { doNotFollow: { path: 'node_modules' }, tsPreCompilationDeps: true },
};
