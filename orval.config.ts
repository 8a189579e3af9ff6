import { defineConfig } from 'orval';

export default defineConfig({
  headland: {
    input: './server/openapi.json',
    output: {
      target: './src/core/api/generated/api.ts',
      mode: 'split',
      client: 'axios-functions',
      urlEncodeParameters: true,
      override: {
        mutator: { path: './src/core/api/client.ts', name: 'sendRequest' },
        header: () => [
          'Generated from server/openapi.json by `npm run generate:api`. Do not edit.',
        ],
      },
    },
  },
});
