/** Synchronous key-value storage for the settings and the pins. */
export interface SettingsStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

export interface Haptics {
  /** Plays a light tap. Never throws or rejects. */
  playTap(): void;
}

/** The device capabilities that an entry point passes to `App`. */
export interface Services {
  /** May throw if the storage cannot be opened. */
  openSettingsStore(): SettingsStore;
  haptics: Haptics;
}
