import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// expo-sqlite keeps its files in Documents/SQLite, and no Expo module can set this flag.
const EXCLUDE_FOLDER = `\
    let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var databases = documents.appendingPathComponent("SQLite")
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(noBackup)`;

/** Keeps the phone's copy of a player's health records out of iOS backups, from each launch. */
const withoutDatabaseBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-database-backup',
      src: project.modResults.contents,
      newSrc: EXCLUDE_FOLDER,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return project;
  });

export default withoutDatabaseBackup;
