export default {
  // Tests and benchmarks import the libraries of the workspace that they exercise.
  ignoreIssues: { '{bench/**,test/app/**,jest.config.js}': ['unlisted'] },
  workspaces: {
    '.': {
      entry: ['test/**/*.{test,spec}.{js,jsx}'],
      // Listed so that npm resolves the test libraries' peers to the app's version.
      ignoreDependencies: ['react-dom'],
    },
    app: {
      entry: ['**/*.web.{js,jsx}', 'public/*.js'],
      // A plugin only in builds that have the Firebase files.
      ignoreDependencies: ['expo-build-properties'],
    },
    dev: { entry: ['app/*.{js,cjs}', 'simulator/public/page.js'] },
    'device-agent': { includeEntryExports: true },
    domain: { includeEntryExports: true },
    server: { entry: ['views/assets/*.js'] },
  },
};
