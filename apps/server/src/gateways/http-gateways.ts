import type { PushGateway, SmsGateway } from './gateway-types';

const GATEWAY_TIMEOUT_MS = 10_000;

interface GatewayAddress {
  url: string;
  token: string;
}

async function postToGateway({ url, token }: GatewayAddress, body: object): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`Gateway ${new URL(url).host} returned status ${response.status}, expected 2xx`);
  }
}

export function createHttpSmsGateway(address: GatewayAddress): SmsGateway {
  return { sendSms: sms => postToGateway(address, sms) };
}

export function createHttpPushGateway(address: GatewayAddress): PushGateway {
  return { sendPush: push => postToGateway(address, push) };
}
