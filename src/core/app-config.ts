import Constants from 'expo-constants';
import { z } from 'zod';

/** Returns the value that `API_BASE_URL` had at build time; see app.config.ts. */
export function getApiBaseUrl(): string {
  return z.object({ apiBaseUrl: z.url() }).parse(Constants.expoConfig?.extra).apiBaseUrl;
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? '';
}
