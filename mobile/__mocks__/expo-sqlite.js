const Database = require('better-sqlite3');

/** Real SQLite in memory. A database outlasts a relaunch, but not the test. */
const databases = new Map();

module.exports = {
  async openDatabaseAsync(name) {
    if (!databases.has(name)) databases.set(name, new Database(':memory:'));
    const database = databases.get(name);
    return {
      execAsync: async (source) => void database.exec(source),
      async prepareAsync(source) {
        const statement = database.prepare(source);
        return {
          executeAsync: async (parameters) => statement.run(...parameters),
          finalizeAsync: async () => {},
        };
      },
      getAllAsync: async (source, parameters) => database.prepare(source).all(...parameters),
    };
  },
  fake: { reset: () => databases.clear() },
};
