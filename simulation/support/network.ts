import assert from 'node:assert/strict';
import { AxiosError } from 'axios';

export async function serve(app, { method, url, headers, data }) {
  const answer = await app.inject({ method, url, headers: headers.toJSON(), body: data });
  return { status: answer.statusCode, data: answer.body };
}

function asAxiosAnswer(config, answer) {
  const response = { ...answer, config, headers: {} };
  if (config.validateStatus(answer.status)) return response;
  throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
}

/** An axios adapter from a function that answers requests. No answer is a network error. */
export const adapterFor = (answerTo) => async (config) => {
  const answer = await answerTo(config);
  if (!answer) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  return asAxiosAnswer(config, answer);
};

export const withPagesOf = (pageBytes, request) =>
  request.url === '/sync'
    ? { ...request, data: JSON.stringify({ ...JSON.parse(request.data), pageBytes }) }
    : request;

const STRAY_ANSWERS = [
  ...[408, 429, 500, 502, 503].map((status) => ({ status, data: 'Try later' })),
  ...[200, 401].map((status) => ({ status, data: '<html>Sign in to this Wi-Fi</html>' })),
];

/** Holds each request and each answer until the simulation decides its fate. */
export function createNetwork(app, random, count) {
  const pageBytes = random.pick([null, 1500, 4000]);
  const requests = [];
  const answers = [];
  const take = (list) => list.splice(random.below(list.length), 1)[0];

  async function deliver({ config, reply }) {
    const answer = await serve(app, config);
    count(`answer ${answer.status} ${/^{"error":{"code":"(\w+)/.exec(answer.data)?.[1] ?? 'ok'}`);
    if (answer.data.includes('"preview"')) count('first of several pages');
    answers.push(() => reply(answer));
  }

  const faults = {
    'lost request': ({ reply }) => reply(null),
    async 'lost answer'({ config, reply }) {
      await serve(app, config);
      reply(null);
    },
    async 'repeated request'(request) {
      requests.push({ ...request, reply() {} });
      await deliver(request);
    },
    async 'request sent twice in a row'({ config, reply }) {
      const [first, second] = [await serve(app, config), await serve(app, config)];
      if (config.url === '/sync') assert.deepEqual(second, first, 'a replay changed something');
      reply(second);
    },
    'timeout, arriving late'({ config, reply }) {
      requests.push({ config, reply() {} });
      reply(null);
    },
    "a proxy's answer": ({ reply }) => reply(random.pick(STRAY_ANSWERS)),
    async "a proxy's answer after the server's work"({ config, reply }) {
      await serve(app, config);
      reply(random.pick(STRAY_ANSWERS));
    },
  };

  return {
    adapter: adapterFor((asked) => {
      const config = pageBytes ? withPagesOf(pageBytes, asked) : asked;
      return new Promise((reply) => requests.push({ config, reply }));
    }),
    isIdle: () => requests.length + answers.length === 0,
    async moveRequest(faultShare) {
      if (requests.length === 0) return;
      if (!random.chance(faultShare)) return deliver(take(requests));
      const fault = random.pick(Object.keys(faults));
      count(fault);
      await faults[fault](take(requests));
    },
    moveAnswer: () => answers.length > 0 && take(answers)(),
    /** As a restart of the server does. */
    dropRequests: () => requests.splice(0).forEach(({ reply }) => reply(null)),
  };
}
