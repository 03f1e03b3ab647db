import { SIMULATED_SENSOR } from './FakeSensorSources';
import { startTestServices, type TestServiceOptions } from './startTestServices';

/** Starts the real services with the fake sensor connected. */
export async function startTestSensor(options?: TestServiceOptions) {
  const started = await startTestServices(options);
  await started.services.sensor.connectSource(SIMULATED_SENSOR);
  return started;
}
