module.exports = {
  entry: [
    'src/platform/*.{ios,android}.js',
    'dev/benchmarks/*.js',
    'dev/phone.js',
    'dev/preview/index.js',
    'dev/scripts/startMetro.mjs',
  ],
  project: ['*.js', '{src,dev,e2e}/**/*.{js,jsx,mjs}'],
  playwright: { entry: ['e2e/*.spec.js', 'e2e/screenshots/*.js'] },
  // Installed with Redis.
  ignoreBinaries: ['redis-cli'],
  // The preview serves it as static files.
  ignoreDependencies: ['canvaskit-wasm'],
  // Metro selects the .ios.js or .android.js file.
  ignoreUnresolved: ['./identity'],
};
