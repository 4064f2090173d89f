import { Emitter, type NetworkMonitor } from "@rodbook/client";
import { AxiosError, type AxiosAdapter } from "axios";

/** A device's connectivity, with an airplane mode. */
export class FakeNetwork implements NetworkMonitor {
  /** Assigning this directly changes the state without an event, as Android sometimes does. */
  isOnline = true;
  private readonly changes = new Emitter();
  readonly subscribe = this.changes.subscribe;

  async isConnected(): Promise<boolean> {
    return this.isOnline;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit();
  }

  /** Returns an adapter that fails each request while the network is offline. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async (config) => {
      if (!this.isOnline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      return adapter(config);
    };
  }
}
