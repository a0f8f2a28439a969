const { withAndroidManifest } = require('expo/config-plugins');

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/**
 * The CAMERA permission implies these features, and Google Play then hides the app from devices
 * without a rear camera. A room can also be picked from the list.
 */
module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = CAMERA_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modConfig;
  });
};
