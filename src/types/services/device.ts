export type Unsubscribe = () => void;

export interface Clock {
  /** The current time, in the device's time zone. */
  getNow(): Date;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type HapticKind = 'light' | 'medium' | 'success';

export interface Haptics {
  trigger(kind: HapticKind): void;
}

export interface Device {
  appVersion: string;
  createUuid(): string;
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  subscribeToForeground(listener: () => void): Unsubscribe;
}
