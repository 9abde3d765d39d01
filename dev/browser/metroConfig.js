import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import { fromRoot } from '../stack/root.js';

/** Metro for the browser. Its one mapping is the platform itself. */
export const browserMetroConfig = overrides =>
  mergeConfig(
    getDefaultConfig(fromRoot()),
    {
      watchFolders: [fromRoot()],
      resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
        resolveRequest: (context, name, platform) =>
          context.resolveRequest(
            { ...context, preferNativePlatform: false },
            name === 'react-native' ? 'react-native-web' : name,
            platform,
          ),
      },
      transformer: {
        assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
      },
      serializer: {
        getModulesRunBeforeMainModule: () => [],
        getPolyfills: () => [],
      },
      reporter: {
        update: ({ error }) => error && console.error(error.message),
      },
    },
    overrides,
  );
