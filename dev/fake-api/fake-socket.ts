import type { LiveEvent } from '@/core/api';

export interface SocketHost {
  isOffline: boolean;
  sockets: Set<FakeSocket>;
}

/** The client side of `/live`. It answers any credentials with `ready`. */
export class FakeSocket extends EventTarget {
  readyState = 0;

  constructor(private readonly host: SocketHost) {
    super();
    setTimeout(() => {
      if (host.isOffline) {
        this.close(1006);
      } else if (this.readyState === 0) {
        this.readyState = 1;
        this.dispatchEvent(new Event('open'));
      }
    });
  }

  send(): void {
    this.host.sockets.add(this);
    this.deliverEvent({ type: 'ready' });
  }

  close(code = 1000): void {
    this.readyState = 3;
    this.host.sockets.delete(this);
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }

  deliverEvent(event: LiveEvent): void {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(event) }));
  }
}
