/** The device's regional settings. */
export interface DeviceLocale {
  uses24HourClock(): boolean;
  usesMetricSystem(): boolean;
  /** The offset of the device's time zone at that instant. */
  getUtcOffsetMinutes(instant: Date): number;
}
