import { AppError, REQUEST_TIMEOUT_MS, type ErrorBody } from '@xinglin/protocol';
import axios, { AxiosError, isAxiosError, type AxiosInstance } from 'axios';

function toAppError(error: unknown): unknown {
  if (!isAxiosError<{ error?: ErrorBody } | null>(error)) {
    return error;
  }
  const body = error.response?.data?.error;
  if (body) {
    return AppError.fromBody(body);
  }
  // A response without an error body comes from a proxy or a captive portal, not from the server.
  return new AppError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_unavailable', error.message);
}

/** Sends `getToken()` as the bearer token, and rejects with an `AppError`. */
export function createApiClient(serverUrl: string, getToken: () => string | undefined): AxiosInstance {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
  client.interceptors.request.use((request) => {
    const token = getToken();
    if (token) {
      request.headers.Authorization = `Bearer ${token}`;
    }
    return request;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw toAppError(error);
  });
  return client;
}
