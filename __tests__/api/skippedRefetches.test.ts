import { waitFor } from '@testing-library/react-native';
import { generatedApi } from '../../src/api/generated';
import { createAppStore } from '../../src/store/createAppStore';
import { installFakeApi } from '../support/fakeApi';
import { createFakeServices } from '../support/fakeServices';

const { countUnreadMessages } = generatedApi.endpoints;
const invalidateCount = () =>
  generatedApi.util.invalidateTags(['conversations']);
const refetchCount = () =>
  countUnreadMessages.initiate(undefined, {
    subscribe: false,
    forceRefetch: true,
  });

/** Returns a store whose query has loaded once. Each response counts the requests so far. */
async function loadCount() {
  let count = 0;
  installFakeApi({
    'GET /conversations/unread-count': () => ({ count: ++count }),
  });
  const store = createAppStore(createFakeServices());
  await waitFor(() => expect(store.getState().session.isRestored).toBe(true));
  await store.dispatch(countUnreadMessages.initiate());
  return store;
}

it.each([
  ['invalidated', invalidateCount],
  ['refetched', refetchCount],
])(
  'requests a query once more if it is %s while its request is running',
  async (_name, createAction) => {
    const store = await loadCount();
    const selectResult = () => countUnreadMessages.select()(store.getState());
    store.dispatch(createAction());

    store.dispatch(createAction());
    store.dispatch(createAction());

    await waitFor(() =>
      expect(selectResult()).toMatchObject({
        status: 'fulfilled',
        data: { count: 3 },
      }),
    );
  },
);
