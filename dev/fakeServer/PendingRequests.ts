import type { HttpRequest, HttpResult } from '../../src/lib/device/httpTransport';

/** The URL check, timeout and cancellation that the stand-in transports share. */
export class PendingRequests {
  private readonly resolversByRequestId = new Map<string, (result: HttpResult) => void>();

  get size(): number {
    return this.resolversByRequestId.size;
  }

  /** Resolves with the result of `send`, a timeout or a cancellation, then aborts `signal`. */
  async runRequest(
    { requestId, url, timeoutMs }: HttpRequest,
    send: (signal: AbortSignal) => Promise<HttpResult>,
  ): Promise<HttpResult> {
    if (new URL(url).protocol !== 'https:') {
      throw new TypeError(`Invalid url "${url}", expected the https scheme`);
    }
    const abortController = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const interruption = new Promise<HttpResult>((resolve) => {
      this.resolversByRequestId.set(requestId, resolve);
      timer = setTimeout(() => resolve({ kind: 'timeout' }), timeoutMs);
    });

    try {
      return await Promise.race([interruption, send(abortController.signal)]);
    } finally {
      clearTimeout(timer);
      this.resolversByRequestId.delete(requestId);
      abortController.abort();
    }
  }

  cancelRequest(requestId: string): void {
    this.resolversByRequestId.get(requestId)?.({ kind: 'cancelled' });
  }
}
