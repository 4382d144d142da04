type Listener<Event> = (event: Event) => Promise<void> | void;

/**
 * Lets a module react to another without a dependency cycle. Listeners run in order inside the
 * publisher's transaction, so the jobs that they enqueue commit with it, and a failure rolls it back.
 */
export class EventChannel<Event> {
  private readonly listeners: Listener<Event>[] = [];

  addListener(listener: Listener<Event>): void {
    this.listeners.push(listener);
  }

  async publishEvent(event: Event): Promise<void> {
    for (const listener of this.listeners) await listener(event);
  }
}
