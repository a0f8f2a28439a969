import type { NetworkMonitor } from '@/lib/device/networkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
