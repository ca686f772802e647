export interface LaunchScreen {
  hide: () => Promise<void>;
}
