import type { KeyValueStorage } from '@domain/KeyValueStorage';

import { createFakeDependencies } from '../../dev/app/fakes/fakeDependencies';
import { FakeClock } from '../FakeClock';
import { serverUrl } from './remoteServer';

const PORTLAND_WINTER_UTC_OFFSET_MINUTES = -480;

export type TestDevice = ReturnType<typeof createTestDevice>;

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** A phone with empty storage, whose clock equals the test server's. */
export function createTestDevice({ utcOffsetMinutes = PORTLAND_WINTER_UTC_OFFSET_MINUTES } = {}) {
  const fakes = createFakeDependencies(serverUrl, createMemoryStorage());
  return {
    ...fakes,
    clock: new FakeClock(),
    deviceLocale: { ...fakes.deviceLocale, getUtcOffsetMinutes: () => utcOffsetMinutes },
  };
}

/** A phone on which every picker returns this file. */
export function createDeviceWithFile(kind: 'photo' | 'pdf', name: string, content: Buffer) {
  const device = createTestDevice();
  device.mediaPicker.nextFiles = [
    {
      kind,
      name,
      sizeBytes: content.length,
      uri: `file:///${name}`,
      formDataPart: new Blob([content]),
    },
  ];
  return device;
}

/** Keeps the next pick pending until the returned function is called. */
export function suspendPick({ mediaPicker }: TestDevice) {
  const result = mediaPicker.pickFiles();
  let resolvePick;
  jest
    .spyOn(mediaPicker, 'pickFiles')
    .mockReturnValueOnce(new Promise(resolve => (resolvePick = resolve)));
  return async () => resolvePick(await result);
}
