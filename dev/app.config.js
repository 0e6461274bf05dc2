// The release's config plugins have paths relative to the repository root, so they are left out.
module.exports = {
  name: 'Kroplik',
  slug: 'kroplik',
  scheme: 'kroplik',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
