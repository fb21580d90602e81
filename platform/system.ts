export interface SystemSettings {
  /** The phone's region setting for distances. */
  readonly measurementSystem: 'metric' | 'imperial';
  openAppSettings(): Promise<void>;
  /** The switch for the whole phone on Android; the app's settings on iOS. */
  openLocationSettings(): Promise<void>;
  openBatteryOptimizationSettings(): Promise<void>;
}
