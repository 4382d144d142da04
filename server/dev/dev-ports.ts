export interface DevPorts {
  api: number;
  mailInbox: number;
  mailSink: number;
  inboundMail: number;
  calendarServer: number;
  checkout: number;
}

/** The stand-ins listen on the ports after PORT, so one setting moves the whole environment. */
export function getDevPorts(environment: NodeJS.ProcessEnv): DevPorts {
  const api = Number(environment.PORT ?? 3000);
  return {
    api,
    mailInbox: api + 1,
    mailSink: api + 2,
    inboundMail: api + 3,
    calendarServer: api + 4,
    checkout: api + 5,
  };
}
