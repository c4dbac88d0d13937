import { describeDecisionResult } from '../../src/utils/requestDecisions';
import { buildMembershipRequest } from '../support/factories/groups';

const REQUESTS = [
  buildMembershipRequest('Inès'),
  buildMembershipRequest('Karim'),
];
const WITHDRAWAL = {
  requestId: REQUESTS[0].id,
  status: null,
  decidedByName: null,
};

it('names the requester of a withdrawn request', () => {
  const result = { decidedCount: 0, conflicts: [WITHDRAWAL] };

  expect(describeDecisionResult([REQUESTS[0]], 'approve', result)).toBe(
    'Inès has withdrawn the request.',
  );
});

it('counts the conflicts of a batch', () => {
  const result = { decidedCount: 1, conflicts: [WITHDRAWAL] };

  expect(describeDecisionResult(REQUESTS, 'approve', result)).toBe(
    'Approved 1 request. 1 had already been answered or withdrawn.',
  );
});
