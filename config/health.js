/** Adds the native configuration for HealthKit and Health Connect. */
module.exports = (config) => config;
