import type { IncomingMessage } from 'node:http';
import { AppError, idField } from '@xinglin/protocol';
import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
}

/** The client's IPv4 address, or its IPv6 subnet, since one IPv6 client controls many addresses. */
export function getClientAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** `getClientAddress` for a WebSocket upgrade, which does not pass through Express. */
export function getUpgradeAddress({ headers, socket }: IncomingMessage, trustedProxyCount: number): string {
  const forwardedAddresses = String(headers['x-forwarded-for'] ?? '').match(/[^\s,]+/g) ?? [];
  const [address = ''] = [...forwardedAddresses, socket.remoteAddress].slice(-1 - trustedProxyCount);
  return ipKeyGenerator(address);
}

export function getIdParameter(request: Request, name: string): string {
  const value = request.params[name];
  if (!idField.isValidSync(value)) {
    throw new AppError('invalid_request', `Path parameter ${name} must be a lowercase UUID`);
  }
  return value;
}
