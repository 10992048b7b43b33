const { createHash, getRandomValues, randomUUID } = require('node:crypto');

module.exports = {
  getRandomValues,
  randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
};
