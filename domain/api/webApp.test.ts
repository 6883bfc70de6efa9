import { isAppPath } from './webApp';

test.each(['/', '/app', '/app/', '/app/vouchers/1', '/signed-in'])('%s opens the web app', path => expect(isAppPath(path)).toBe(true));

test.each(['/apple', '/me', '/auth/authorize', '/signed-in/x', '/media/app/x'])("%s is the server's", path =>
  expect(isAppPath(path)).toBe(false)
);
