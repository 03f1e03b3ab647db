const READ_PERMISSIONS = [
  'STEPS',
  'EXERCISE',
  'ACTIVE_CALORIES_BURNED',
  'BASAL_METABOLIC_RATE',
  'TOTAL_CALORIES_BURNED',
  'HEART_RATE',
  'WEIGHT',
  'BLOOD_PRESSURE',
  'BLOOD_GLUCOSE',
  'HEALTH_DATA_IN_BACKGROUND',
];
const WRITE_PERMISSIONS = ['BLOOD_GLUCOSE', 'NUTRITION', 'WEIGHT', 'BLOOD_PRESSURE', 'HEART_RATE'];

const healthKitOptions = {
  NSHealthShareUsageDescription:
    'Evenday shows your steps, activity, heart rate, energy, weight and blood pressure beside your diary, and reads glucose if you choose Apple Health as your sensor source.',
  NSHealthUpdateUsageDescription:
    'Evenday saves the glucose, insulin, carbohydrates, weight, blood pressure and heart rate that you log, for each one that you switch on.',
  background: true,
};

/** Adds the native configuration for HealthKit and Health Connect. */
module.exports = (config) => ({
  ...config,
  android: {
    ...config.android,
    permissions: [
      ...config.android.permissions,
      ...READ_PERMISSIONS.map((name) => `android.permission.health.READ_${name}`),
      ...WRITE_PERMISSIONS.map((name) => `android.permission.health.WRITE_${name}`),
    ],
  },
  plugins: [
    ...config.plugins,
    ['@kingstinct/react-native-healthkit', healthKitOptions],
    'react-native-health-connect',
  ],
});
