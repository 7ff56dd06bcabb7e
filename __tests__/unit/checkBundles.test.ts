import { assertNoDevModules } from '@/dev/scripts/checkBundles';

it('accepts a package that has its own dev directory', () => {
  const sources = ['/index.ts', '/node_modules/example/dev/index.js'];
  expect(() => assertNoDevModules('ios', sources)).not.toThrow();
});

it('names a module from dev/', () => {
  expect(() =>
    assertNoDevModules('ios', ['/index.ts', '/dev/fakes/a.ts']),
  ).toThrow('ios bundle contains modules from dev/: /dev/fakes/a.ts');
});

it('rejects paths that do not start at the project root', () => {
  expect(() =>
    assertNoDevModules('ios', ['/src/index.ts', '/src/dev/a.ts']),
  ).toThrow('does not list /index.ts');
});
