/** A refusal that smtp-server sends to the client. A 4xx code makes the sender try again later. */
export class SmtpError extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}
