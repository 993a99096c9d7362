export const storage = {
  renderError: {
    title: 'This screen could not be shown',
    body: 'Your jobs and invoices are safe on this phone.',
  },
  openError: {
    title: 'Your jobs could not be opened',
    body: 'Nothing has been deleted. Try again, or restart the app.',
  },
};
