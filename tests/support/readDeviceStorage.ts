import type {TestDevice} from './testDevice';

/** Every key and value in the device's storage, as one JSON string. */
export async function readDeviceStorage({
  storage,
}: TestDevice): Promise<string> {
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
}
