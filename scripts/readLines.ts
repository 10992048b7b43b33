// Answers each JSON line on its input with what the search screen would offer for it.
import { createInterface } from 'node:readline';
import { LONGEST_LINE } from '@tracker/core/food/reader/reading';
import { readLine } from '@tracker/core/food/reader/readLine';
import { createHttpClient } from '../mobile/src/lib/httpClient';
import { fetchFindings } from '../mobile/src/lib/lineFindings';
import { itemsFor } from './linesAsLogged';

const [serverUrl] = process.argv.slice(2);
if (!serverUrl) {
  console.error('Usage: npm run read-lines -- SERVER_URL < lines.jsonl');
  process.exit(1);
}

const http = createHttpClient(serverUrl);
for await (const json of createInterface({ input: process.stdin })) {
  if (!json.trim()) continue;
  const items = await itemsFor(JSON.parse(json), async (line, known) => {
    const findings = line.length > LONGEST_LINE ? undefined : await fetchFindings(http, line);
    return readLine(line, { findings, known });
  });
  console.log(JSON.stringify({ items }));
}
