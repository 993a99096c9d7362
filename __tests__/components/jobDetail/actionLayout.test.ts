import { getActionLayout } from '@/components/jobDetail/actionLayout';
import { getAllowedActions, JOB_STATUSES } from '@/domain/jobStatus';

const PREVIEW_ACTIONS = ['editInvoice', 'changeStyle', 'previewEstimate', 'viewInvoice'];
const keepJobActions = (actions) => actions.filter((action) => action && !PREVIEW_ACTIONS.includes(action)).sort();

describe.each([null, '2027-03-05T15:00:00.000Z'])('with invoiceSharedAt %s', (invoiceSharedAt) => {
  test.each(JOB_STATUSES)('a job in status %s offers each allowed action once', (status) => {
    const allowedActions = getAllowedActions(status);
    const { primary, secondary, overflow } = getActionLayout({ job: { status, invoiceSharedAt }, allowedActions });
    expect(keepJobActions([primary, secondary, ...overflow])).toEqual(keepJobActions(allowedActions));
  });
});
