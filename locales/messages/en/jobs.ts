export const jobs = {
  activeCount: '%{activeCount}/%{limit} active',
  newJob: 'New job',
  searchPlaceholder: 'Search jobs, clients, numbers',
  filterLabel: 'Filter by status',
  allStatuses: 'All',
  statuses: {
    draft: 'Draft',
    estimate_sent: 'Estimate sent',
    in_progress: 'In progress',
    completed: 'Completed',
    paid: 'Paid',
    cancelled: 'Cancelled',
  },
  badges: {
    changesNotSent: 'Changes not sent',
    invoiceNotSent: 'Invoice not sent',
    invoiceSent: 'Invoice sent',
    overdue: { one: '%{count} day overdue', other: '%{count} days overdue' },
  },
  empty: { title: 'No jobs yet.', body: 'Tap New job when you arrive.' },
  noResults: {
    title: 'No matching jobs',
    searchBody: 'Try a job title, client, site address or document number.',
    statusBody: 'No job has this status right now.',
    action: 'Show all jobs',
  },
};
