/** The name and payload type of a job. Producers import the definition, never the handler. */
export interface JobDefinition<Payload> {
  name: string;
  /** The default is 25 attempts with exponential backoff, which spans about four days. */
  maxAttempts?: number;
  /** Queued jobs with the same key are merged into one. */
  getKey?: (payload: Payload) => string;
}

export interface JobAttempt {
  /** Starts at 1. */
  attemptNumber: number;
}
