const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// `media` is the folder of src/device/files.ts. The mark on a folder covers all that is in it.
const EXCLUSION = `    // The app's photos and attachments stay out of the phone's backup.
    if let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var media = documents.appendingPathComponent("media", isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: media, withIntermediateDirectories: true)
      try? media.setResourceValues(values)
    }

`;

function excludeMedia(source) {
  if (source.includes(EXCLUSION)) return source;
  if (!LAUNCH.test(source)) throw new Error('AppDelegate has no launch method to keep photos out of backups');
  return source.replace(LAUNCH, (opening) => opening + EXCLUSION);
}

/** iOS backs up the documents folder, and expo-file-system has no call to exclude a part of it. */
module.exports = function withMediaOutOfBackup(config) {
  return withAppDelegate(config, (project) => {
    project.modResults.contents = excludeMedia(project.modResults.contents);
    return project;
  });
};
