export interface DeviceLocale {
  /** Returns BCP 47 tags such as `es-MX`, most preferred first. */
  getLanguageTags(): string[];
  usesMetricSystem(): boolean;
}
