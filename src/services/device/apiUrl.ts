const DEV_SERVER_URL = 'http://127.0.0.1:8080';

/** A debug build also accepts `http://` and defaults to the dev server; a release needs HTTPS. */
export function resolveApiUrl(configuredUrl: string | undefined, isDebugBuild: boolean): string {
  const url = configuredUrl?.trim() || (isDebugBuild ? DEV_SERVER_URL : '');
  const allowedSchemes = isDebugBuild ? ['https://', 'http://'] : ['https://'];
  if (!allowedSchemes.some((scheme) => url.startsWith(scheme))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with ${allowedSchemes.join(' or ')}, got "${url}"`,
    );
  }
  return url.replace(/\/+$/, '');
}

export function getApiUrl(): string {
  return resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);
}
