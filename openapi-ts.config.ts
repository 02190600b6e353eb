import { defineConfig } from '@hey-api/openapi-ts';

const input = './server/openapi.yaml';

export default defineConfig([
  {
    input,
    output: { path: 'src/api/generated', entryFile: false },
    plugins: ['@hey-api/typescript', { name: 'valibot', requests: false, responses: false }],
  },
  {
    input,
    output: { path: 'server/src/http/generated', entryFile: false },
    plugins: ['@hey-api/typescript'],
  },
]);
