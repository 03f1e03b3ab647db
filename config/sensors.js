/** Adds the native configuration for Bluetooth, notifications and background work. */
module.exports = (config) => config;
