import { getRetentionTime, isCacheable } from '../../src/offline/cachePolicy';
import {
  MAX_CACHE_LENGTH,
  responseCacheSlice,
  responseSaved,
} from '../../src/offline/responseCacheSlice';
import { itemQueued, sendQueueSlice } from '../../src/offline/sendQueueSlice';
import {
  sessionEnded,
  sessionRestored,
  sessionStarted,
} from '../../src/store/sessionSlice';
import { buildRunDetail } from '../support/factories/runs';

const signIn = userId => sessionStarted({ userId });
const applyActions = (slice, actions) =>
  actions.reduce(slice.reducer, slice.getInitialState());

describe('the send queue', () => {
  const queueActions = [signIn('first'), itemQueued({ clientId: 'id' })];

  it.each([
    ['expired', 'first', 1],
    ['expired', 'second', 0],
    ['signedOut', 'first', 0],
  ])(
    'after a session ends as %s and the %s user signs in, has %d items',
    (reason, userId, expectedCount) => {
      const { items } = applyActions(sendQueueSlice, [
        ...queueActions,
        sessionEnded(reason),
        sessionRestored(null),
        signIn(userId),
      ]);

      expect(items).toHaveLength(expectedCount);
    },
  );
});

describe('the response cache', () => {
  const saveAction = responseSaved({
    cacheKey: 'key',
    json: '{}',
    retainUntil: 0,
  });

  it.each([
    ['signing out', sessionEnded('signedOut')],
    ['a start as another user', sessionRestored({ userId: 'second' })],
  ])('is empty after %s', (_name, action) => {
    const actions = [signIn('first'), saveAction, action];

    expect(applyActions(responseCacheSlice, actions).responses).toEqual([]);
  });

  it('discards another version', () => {
    const state = applyActions(responseCacheSlice, [
      signIn('first'),
      saveAction,
    ]);

    const { responses } = responseCacheSlice.reducer(
      { ...state, version: 0 },
      sessionRestored({ userId: 'first' }),
    );

    expect(responses).toEqual([]);
  });

  it('evicts the oldest responses and keeps a joined run', () => {
    const json = 'a'.repeat(MAX_CACHE_LENGTH / 4);
    const joinedRun = buildRunDetail({ viewerStatus: 'participant' });
    const retainUntil = getRetentionTime('getRun', joinedRun);

    const { responses } = applyActions(responseCacheSlice, [
      responseSaved({ cacheKey: 'joined', json, retainUntil }),
      ...[1, 2, 3, 4, 5].map(index =>
        responseSaved({
          cacheKey: `list-${index}`,
          json,
          retainUntil: Date.now() + index,
        }),
      ),
    ]);

    expect(responses.map(response => response.cacheKey)).toEqual([
      'joined',
      'list-5',
      'list-4',
      'list-3',
    ]);
  });

  it.each([
    ['runPages({"isAroundMe":true,"radiusKm":25})', true],
    ['runnerPages({"pinLat":57.7,"pinLng":11.9})', false],
    ['searchNames({"query":"ska"})', false],
  ])('treats %s as cacheable=%s', (cacheKey, isExpected) => {
    expect(isCacheable(cacheKey)).toBe(isExpected);
  });
});
