module.exports = {
  entry: [
    'index.js',
    'src/platform/*.{ios,android}.js',
    'dev/phone.js',
    'dev/preview/index.js',
    'dev/scripts/startMetro.mjs',
  ],
  project: ['*.js', '{src,dev,e2e}/**/*.{js,jsx,mjs}'],
  playwright: { entry: ['e2e/*.spec.js', 'e2e/screenshots/*.js'] },
  // Installed with the database servers.
  ignoreBinaries: ['redis-cli'],
};
