import type { DeviceLocation, PositionFailure, PositionResult } from '@domain/DeviceLocation';

export class FakeDeviceLocation implements DeviceLocation {
  /** In Salem, Oregon. */
  position = { lat: 44.938461, lon: -123.030403 };
  failure?: PositionFailure;

  getCurrentPosition(): Promise<PositionResult> {
    return Promise.resolve(this.failure ? { failure: this.failure } : { position: this.position });
  }
}
