import { execSync } from 'node:child_process';
import express, { static as serveStatic } from 'express';

const OUTPUT_DIRECTORY = 'build/preview';
const port = Number(process.argv[2]);

// Exports the preview and serves it for the end-to-end tests, at the same paths as `expo start`.
execSync(
  'npx expo export:embed --platform web --dev false --minify false --entry-file dev/preview/index.tsx' +
    ` --bundle-output ${OUTPUT_DIRECTORY}/index.js --assets-dest ${OUTPUT_DIRECTORY}`,
  // A release build needs API_URL, although the preview takes its address from the page's URL.
  { stdio: 'inherit', env: { ...process.env, API_URL: 'https://api.farwatch.example' } },
);

express()
  .get('/dev/preview/index.bundle', (_request, response) =>
    response.sendFile('index.js', { root: OUTPUT_DIRECTORY }),
  )
  .use(serveStatic('dev/preview/public'), serveStatic(OUTPUT_DIRECTORY))
  .listen(port, '127.0.0.1');
