export const storage = {
  diskFull: 'Your phone is out of storage, so this could not be saved. Free up some space and try again.',
  renderError: {
    title: 'This screen could not be shown',
    body: 'Your jobs and invoices are safe on this phone.',
  },
  openError: {
    diskFull: {
      title: 'Your phone is out of storage',
      body: 'Siteslip needs a little room to open your jobs. Delete some photos, videos or other apps, then try again.',
    },
    newerDatabase: {
      title: 'Update Siteslip to continue',
      body: 'Your jobs were saved by a newer version of the app. Install the update from your app store.',
    },
    unknown: {
      title: 'Your jobs could not be opened',
      body: 'Try again, or restart your phone. If that does not help, install the latest update of Siteslip.',
    },
    keepApp:
      'Nothing has been deleted. Do not uninstall Siteslip or clear its data, because that would erase your jobs.',
  },
};
