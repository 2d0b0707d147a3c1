import { add, type Duration } from 'date-fns';

/** A Thursday: 04:00 in Portland and 07:00 in New York. */
const DEFAULT_TIME = '2027-01-07T12:00:00Z';

export class FakeClock {
  private time = new Date(DEFAULT_TIME);

  now() {
    return new Date(this.time);
  }

  setTime(time: string | Date) {
    this.time = new Date(time);
  }

  advanceTime(duration: Duration) {
    this.time = add(this.time, duration);
  }

  resetTime() {
    this.setTime(DEFAULT_TIME);
  }
}
