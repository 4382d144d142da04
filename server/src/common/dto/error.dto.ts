export class ErrorDto {
  statusCode: number;
  /** Stable identifier of the failure, such as `BOOKING_CONFLICT`. */
  code: string;
  /** Technical description; not for display. */
  message: string;
  details?: Record<string, unknown>;
}
