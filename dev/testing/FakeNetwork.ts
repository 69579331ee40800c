import type { Network, Unsubscribe } from '../../src/types/services/device';

export class FakeNetwork implements Network {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
