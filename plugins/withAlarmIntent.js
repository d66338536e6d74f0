const { IOSConfig } = require('expo/config-plugins');
const { readFileSync } = require('node:fs');

const SOURCE_PATH = require.resolve('../modules/daymark-alarms/app/OpenMissionIntent.swift');

/**
 * Compiles the alarm's App Intent into the app target, where iOS discovers it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'OpenMissionIntent.swift',
    contents: readFileSync(SOURCE_PATH, 'utf8'),
    overwrite: true,
  });
