import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_PHOTOS = `    var photos = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0].appendingPathComponent("photos")
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: photos, withIntermediateDirectories: true)
    try? photos.setResourceValues(noBackup)`;

/** iOS copies the document folder to iCloud, and expo-file-system has no switch for that. */
const withPhotosNotBackedUp: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'photos-not-backed-up',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_PHOTOS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withPhotosNotBackedUp;
