import { networkInterfaces } from 'node:os';

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}
