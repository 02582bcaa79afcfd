import { isIPv4 } from 'node:net';

/** Takes a host name as `URL` normalises it, and never looks it up. */
export const isLoopback = (hostname: string): boolean =>
  hostname === 'localhost' ||
  hostname === '[::1]' ||
  (isIPv4(hostname) && hostname.startsWith('127.'));
