/** The operations, faults and requests that took effect in one seed, in order. */
export class EventLog {
  readonly names: string[] = [];
  readonly lines: string[] = [];

  addEvent(name: string, detail: string): void {
    this.names.push(name);
    this.lines.push(`${new Date().toISOString().slice(11, 23)} ${name} ${detail}`);
  }
}
