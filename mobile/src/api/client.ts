import { getServices } from '@/services/services';
import { clearSession, useSessionStore } from '@/store/sessionStore';
import { ApiError, type ErrorBody } from '@crewfolk/contract/errors';
import { buildRequest, type Route } from '@crewfolk/contract/route';
import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** The `status` of an `ApiError` for which no response arrived. */
const NO_RESPONSE_STATUS = 0;

export function createUnreachableError(): ApiError {
  return new ApiError(NO_RESPONSE_STATUS, 'unreachable', "Can't reach the server, try again");
}

export function assertOnline(): void {
  if (!onlineManager.isOnline()) {
    throw new ApiError(NO_RESPONSE_STATUS, 'offline', "You're offline. Try again when you're back online.");
  }
}

function convertRequestError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  const { code, message, fields } = error.response?.data ?? {};
  // A response without the API's error body comes from a proxy or a captive portal.
  return error.response && code && message
    ? new ApiError(error.response.status, code, message, fields)
    : createUnreachableError();
}

/** Calls a contract route. Rejects with an `ApiError` whose message can be shown to the user. */
export async function callApi<Input extends object, Output>(
  route: Route<Input, Output>,
  input: NoInfer<Input>,
  overrides?: AxiosRequestConfig,
): Promise<Output> {
  if (route.access !== 'public') assertOnline();
  const { token } = useSessionStore.getState();
  try {
    const response = await axios.request<Output>({
      baseURL: getServices().apiUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: REQUEST_TIMEOUT_MS,
      ...buildRequest(route, input),
      ...overrides,
    });
    return response.data;
  } catch (requestError) {
    const error = convertRequestError(requestError);
    const isSessionEnded = error instanceof ApiError && error.status === 401;
    if (isSessionEnded && token === useSessionStore.getState().token) await clearSession();
    throw error;
  }
}
