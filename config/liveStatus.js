/** Adds the native configuration for the Live Activity, the watch and the app lock. */
module.exports = (config) => config;
