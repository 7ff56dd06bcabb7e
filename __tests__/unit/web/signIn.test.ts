import { buildReturnUrl, isIosBrowser } from '@/web/signIn/buildReturnUrl';

test.each([
  ['Mozilla/5.0 (iPhone; CPU iPhone OS 17_0 like Mac OS X)', 5, true],
  ['Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)', 5, true],
  ['Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)', 0, false],
  ['Mozilla/5.0 (Linux; Android 10; K)', 5, false],
  ['Mozilla/5.0 (X11; Linux x86_64)', 5, false],
])(
  'classifies %s with %i touch points',
  (userAgent, maxTouchPoints, expected) => {
    expect(isIosBrowser({ userAgent, maxTouchPoints })).toBe(expected);
  },
);

test('uses the custom scheme on iOS only, and keeps the response out of the intent fields', () => {
  const response = new URLSearchParams({ state: 'a#Intent;scheme=other' });
  const encoded = 'state=a%23Intent%3Bscheme%3Dother';
  expect(buildReturnUrl('site.example', response, true)).toBe(
    `wheelwake://sign-in#${encoded}`,
  );
  expect(buildReturnUrl('site.example', response, false)).toBe(
    `intent://site.example/sign-in#${encoded}#Intent;scheme=https;end`,
  );
});
