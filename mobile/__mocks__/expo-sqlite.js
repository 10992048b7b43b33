const Database = require('better-sqlite3');
const { Platform } = require('react-native');

/** Real SQLite in memory. A file outlasts a relaunch, but not the test. */
const files = new Map();

function fileNamed(name) {
  if (!files.has(name)) files.set(name, { database: new Database(':memory:'), openings: 0 });
  return files.get(name);
}

module.exports = {
  async openDatabaseAsync(name) {
    fileNamed(name).openings += 1;
    // Looked up at each call, since the app keeps its connection from one test to the next.
    const database = () => fileNamed(name).database;
    const prepare = (source) => database().prepare(source);
    return {
      execAsync: async (source) => void database().exec(source),
      prepareAsync: async (source) => ({
        executeAsync: async (parameters) => prepare(source).run(...parameters),
        finalizeAsync: async () => {},
      }),
      getAllAsync: async (source, parameters) => prepare(source).all(...parameters),
    };
  },
  fake: {
    /** On Android, openings of one file share a handle, and collecting a spare one closes it. */
    collectGarbage() {
      for (const { database, openings } of files.values()) {
        if (Platform.OS === 'android' && openings > 1) database.close();
      }
    },
    reset: () => files.clear(),
  },
};
