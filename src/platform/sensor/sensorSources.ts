export interface SensorSources {}
