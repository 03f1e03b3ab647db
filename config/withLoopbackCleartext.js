const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

const RELEASE_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">127.0.0.1</domain>
  </domain-config>
</network-security-config>
`;

// A network security configuration overrides usesCleartextTraffic, which Metro depends on.
const DEBUG_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`;

const CONFIGS_BY_SOURCE_SET = {
  main: RELEASE_CONFIG,
  debug: DEBUG_CONFIG,
  debugOptimized: DEBUG_CONFIG,
};

async function writeConfigs(androidDirectory) {
  for (const [sourceSet, text] of Object.entries(CONFIGS_BY_SOURCE_SET)) {
    const outputDirectory = path.join(androidDirectory, 'app/src', sourceSet, 'res/xml');
    await fs.mkdir(outputDirectory, { recursive: true });
    await fs.writeFile(path.join(outputDirectory, `${RESOURCE_NAME}.xml`), text);
  }
}

/** Allows HTTP to 127.0.0.1 only, where xDrip+ and Juggluco serve their readings. */
module.exports = function withLoopbackCleartext(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      await writeConfigs(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
};
