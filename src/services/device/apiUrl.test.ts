import { resolveApiUrl } from './apiUrl';

it.each([undefined, 'http://api.example.test'])('rejects %p in a release build', (url) => {
  expect(() => resolveApiUrl(url, false)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});

it('accepts HTTP in a debug build', () => {
  expect(resolveApiUrl('http://api.example.test:8080', true)).toBe('http://api.example.test:8080');
});

it('removes surrounding spaces and a trailing slash', () => {
  expect(resolveApiUrl(' https://api.example.test/ ', false)).toBe('https://api.example.test');
});
