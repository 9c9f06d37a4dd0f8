import { acquireLock, releaseLock } from './tabLock';
import { requestLock } from './webLock';

jest.mock('./webLock', () => {
  globalThis.BroadcastChannel = class {
    postMessage() {}
    addEventListener() {}
    removeEventListener() {}
  } as any;
  return { LOCK_NAME: 'test', requestLock: jest.fn() };
});

test('a request that is refused does not make the tab forget the lock that another one got', async () => {
  const release = jest.fn();
  jest.mocked(requestLock).mockResolvedValueOnce(release).mockResolvedValue(null);
  const outcomes = await Promise.allSettled([acquireLock(), acquireLock()]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  releaseLock();
  expect(release).toHaveBeenCalledTimes(1);
});
