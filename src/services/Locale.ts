export interface Locale {
  /** The 24-Hour Time switch in the Settings app. */
  uses24HourClock: () => boolean;
}
