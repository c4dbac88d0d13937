import { buildThreadRows } from '../../../src/components/messages/threadRows';
import { buildMessage, PEER } from '../../support/factories/messages';

function buildRows(...localTimes) {
  const messages = localTimes.map(createdAt =>
    buildMessage({ id: createdAt, createdAt }),
  );
  return buildThreadRows(PEER.id, messages, []);
}

it('marks the oldest message of each local day', () => {
  const rows = buildRows(
    '2027-03-10T08:00',
    '2027-03-10T00:01',
    '2027-03-09T23:59',
  );

  expect(rows.map(row => row.isFirstOfDay)).toEqual([false, true, true]);
});

it('groups consecutive messages that are minutes apart', () => {
  const rows = buildRows(
    '2027-03-10T16:30',
    '2027-03-10T16:05',
    '2027-03-10T16:04',
  );

  expect(rows.map(row => row.isLastOfGroup)).toEqual([true, true, false]);
});
