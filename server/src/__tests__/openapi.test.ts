import { expect, it } from 'vitest';
import { describeApi } from '../openapi';
import { withTestServer } from './support/testServer';

const server = withTestServer();

// `npm run openapi` rewrites the file.
it('docs/openapi.json describes the routes as they are', async () => {
  const document = await describeApi({ context: server.context, catalogue: undefined });
  await expect(`${JSON.stringify(document, null, 2)}\n`).toMatchFileSnapshot(
    '../../../docs/openapi.json',
  );
});
