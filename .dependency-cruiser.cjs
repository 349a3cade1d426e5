// A layer may import only the layers listed after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'api',
  'context',
  '(theme|i18n|types|assets)',
];
const SERVER_LAYERS = [
  'main',
  'app',
  'api',
  'desk',
  'admin',
  'gateways',
  'features',
  'db',
];

function createLayerRules(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: 'imports-run-downwards',
    from: {path: `^${root}/${layer}[./]`},
    to: {path: `^${root}/(${layers.slice(0, index + 1).join('|')})[./]`},
  }));
}

const rules = [
  {name: 'no-circular-import', from: {}, to: {circular: true}},
  {
    name: 'product-imports-no-tooling',
    from: {path: '^(index|App|src|contract|server)'},
    to: {path: '^(dev|test|bench|scripts)/'},
  },
  {
    name: 'only-the-entry-imports-native',
    from: {pathNot: '^(index\\.js|src/native/)'},
    to: {path: '^src/native/'},
  },
  {
    name: 'only-native-imports-native-libraries',
    from: {pathNot: '^src/native/'},
    to: {
      path: [
        'node_modules/react-native-(config|haptic-feedback|image-picker|keychain|localize|maps|permissions|webview)/',
        'node_modules/@(bam\\.tech|react-native-(async-storage|clipboard|community))/',
      ],
    },
  },
  {
    name: 'contract-imports-neither-side',
    from: {path: '^contract/'},
    to: {path: '^(App|src|server)'},
  },
  {
    name: 'app-imports-no-server',
    from: {path: '^(index|App|src)'},
    to: {path: '^server/'},
  },
  {
    name: 'server-imports-no-app',
    from: {path: '^server/'},
    to: {path: '^(App|src)'},
  },
  {
    name: 'screen-areas-are-independent',
    from: {path: '^src/screens/([^/]+)/'},
    to: {path: '^src/screens/', pathNot: '^src/screens/$1/'},
  },
  ...createLayerRules('src', APP_LAYERS),
  ...createLayerRules('server/src', SERVER_LAYERS),
];

module.exports = {
  forbidden: rules.map(rule => ({severity: 'error', ...rule})),
  options: {
    doNotFollow: {path: 'node_modules'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
