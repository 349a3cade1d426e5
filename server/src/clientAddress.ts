import {isIPv6} from 'node:net';
import type {Request} from 'express';

const IPV6_GROUP_COUNT = 8;
const NETWORK_GROUP_COUNT = 4;

/** The subject of per-address limits. An IPv6 subscriber controls a whole /64. */
export function getClientAddress({ip = ''}: Request): string {
  if (ip.includes('.') || !isIPv6(ip)) {
    return ip;
  }
  const splitGroups = (text: string): string[] =>
    text.split(':').filter(Boolean);
  const omittedGroups = ':0:'.repeat(IPV6_GROUP_COUNT - splitGroups(ip).length);
  return splitGroups(ip.replace('::', omittedGroups))
    .slice(0, NETWORK_GROUP_COUNT)
    .map(group => group.toLowerCase().padStart(4, '0'))
    .join(':');
}
