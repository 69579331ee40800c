import { randomUUID } from 'node:crypto';

import type { Device, Unsubscribe } from '../../src/types/services/device';

export class FakeDevice implements Device {
  readonly appVersion = '1.0.0';
  readonly createUuid = randomUUID;
  readonly openSystemSettings = jest.fn(async () => {});
  readonly openUrl = jest.fn(async (_url: string) => {});
  readonly shareText = jest.fn(async (_text: string) => {});
  private readonly foregroundListeners = new Set<() => void>();

  subscribeToForeground(listener: () => void): Unsubscribe {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  enterForeground(): void {
    this.foregroundListeners.forEach(listener => listener());
  }
}
