// Actions that put a test's store in or out of Pro without a purchase.
import { proChanged } from '../store/pro';

export const proGranted = (expiresAt = '2100-01-01T00:00:00.000Z') =>
  proChanged({ device: { pro: true, expiresAt, source: 'local', state: 'active', test: false } });

export const proLapsed = (expiresAt = '2020-01-01T00:00:00.000Z') =>
  proChanged({ device: { pro: false, expiresAt, source: 'local', state: 'expired', test: false } });
