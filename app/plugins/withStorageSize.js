const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, which a few thousand incidents fill. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (project) => {
    project.modResults = [
      ...project.modResults.filter((entry) => entry.key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return project;
  });
};
