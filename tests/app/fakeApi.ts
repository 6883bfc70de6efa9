import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export type Reply = { status?: number; data: unknown; headers?: Record<string, string> } | 'offline' | 'timeout';

/** Answers the app's calls in place of a server, and returns the list in which they are recorded. */
export function fakeApi(answer: (request: InternalAxiosRequestConfig) => Reply | Promise<Reply>): InternalAxiosRequestConfig[] {
  const requests: InternalAxiosRequestConfig[] = [];
  axios.defaults.adapter = async config => {
    requests.push(config);
    const reply = await answer(config);
    if (typeof reply === 'string') throw new AxiosError(reply, reply === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK);
    return { status: 200, statusText: '', headers: {}, config, ...reply };
  };
  return requests;
}

export const refusal = (status: number, code = 'refused', extra = {}): Reply => ({
  status,
  data: { code, reason: `because ${code}`, ...extra },
});
