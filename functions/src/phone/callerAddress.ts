import type {IncomingHttpHeaders} from 'node:http';
import ipaddr from 'ipaddr.js';

const UNKNOWN_ADDRESS = 'unknown';

/**
 * Cloud Run appends its peer's address to any X-Forwarded-For that the client
 * sent, so only the last entry is trusted. `rawRequest.ip` is the first entry,
 * because the Functions Framework enables Express's `trust proxy`.
 */
export function getCallerAddress(headers: IncomingHttpHeaders): string {
  const entries = String(headers['x-forwarded-for'] ?? '').split(',');
  const lastEntry = entries[entries.length - 1].trim();
  if (!ipaddr.isValid(lastEntry)) {
    return UNKNOWN_ADDRESS;
  }
  const address = ipaddr.process(lastEntry);
  // One IPv6 subscriber controls a whole /64 prefix.
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
}
