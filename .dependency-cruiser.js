/** From the bottom. A server module may import only its own files and modules that precede it. */
// prettier-ignore
const SERVER_MODULES = [
  'cities', 'users', 'blocks', 'notifications', 'media',
  'auth', 'membership', 'billing', 'venues', 'conversations',
  'matches', 'groups',
  'players', 'templates', 'savedSearches', 'favorites', 'insights', 'reports', 'downloads', 'pages', 'account',
];

function forbidImports(name, fromPath, toPath, allowedPath) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath },
    to: { path: toPath, ...(allowedPath && { pathNot: allowedPath }) },
  };
}

const NATIVE_ONLY_LIBRARIES = [
  '@invertase',
  '@notifee',
  '@react-native-(async-storage|clipboard|community|documents|google-signin)',
  '@sentry',
  'react-native-(background-fetch|compressor|config|image-picker|keychain|localize|maps|permissions)',
];

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-unresolved-imports', severity: 'error', from: {}, to: { couldNotResolve: true } },
    forbidImports(
      'product-imports-no-tooling',
      '^(index\\.js|src|server/src|packages)',
      '^(dev|test|bench|scripts)/',
    ),
    forbidImports('app-imports-no-server', '^src/', '^server/'),
    forbidImports('server-imports-no-app', '^(server|packages)/', '^src/'),
    forbidImports(
      'domain-imports-no-other-layer',
      '^src/domain/',
      '^src/(data|ui)/|^node_modules/react',
    ),
    forbidImports('data-imports-no-ui', '^src/data/', '^src/ui/'),
    forbidImports(
      'shared-imports-no-feature',
      '^src/ui/(shared|native)/',
      '^src/ui/(app|features)/',
    ),
    forbidImports(
      'features-are-independent',
      '^src/ui/features/([^/]+)/',
      '^src/ui/(app|features)/',
      '^src/ui/features/$1/',
    ),
    {
      name: 'native-code-stays-in-native',
      severity: 'error',
      from: { path: '^src/', pathNot: '/native/' },
      to: {
        path: [
          '^src/[^/]+/native/',
          ...NATIVE_ONLY_LIBRARIES.map(name => `^node_modules/${name}/`),
        ],
      },
    },
    ...SERVER_MODULES.map((name, index) =>
      forbidImports(
        `${name}-imports-lower-modules-only`,
        `^server/src/modules/${name}/`,
        '^server/src/modules/',
        `^server/src/modules/(${SERVER_MODULES.slice(0, index + 1).join('|')})/`,
      ),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'node', 'import', 'require', 'default'],
    },
  },
};
