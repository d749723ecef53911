const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Adds the drawable that src/adapters/notifeePush.ts names as `smallIcon`. */
module.exports = function withNotificationIcon(expoConfig) {
  return withDangerousMod(expoConfig, [
    'android',
    async (config) => {
      const { projectRoot, platformProjectRoot } = config.modRequest;
      const drawableDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(drawableDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, 'assets/notification-icon.xml'),
        path.join(drawableDirectory, 'ic_notification.xml'),
      );
      return config;
    },
  ]);
};
