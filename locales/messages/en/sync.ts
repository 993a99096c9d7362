export const sync = {
  signInRequired: 'A change is waiting to reach your account. You can keep working.',
  refused: {
    logo: 'Your logo change could not be saved to your account, so other phones will not get it.',
    signature: 'Your signature change could not be saved to your account, so other phones will not get it.',
    seal: 'Your seal change could not be saved to your account, so other phones will not get it.',
  },
  backup: {
    title: 'Back up first',
    body: 'You may need to keep your invoices for years.',
  },
  eraseWarning: 'Jobs, clients and invoices that you have not backed up will be lost. This cannot be undone.',
  erased: 'Your account has been deleted.',
  eraseFailed: 'This phone could not be erased. Free up some space and try again.',
  delete: {
    title: 'Delete account',
    beforeHeading: 'Before you delete',
    subscription:
      'Deleting your account does not cancel Siteslip Pro. If you subscribe, cancel separately in the store where you bought it.',
    erasedHeading: 'What is erased',
    account: 'Your account',
    records: 'Jobs, clients and invoices',
    recordsDetail: 'Your other phones offer a backup, then erase theirs.',
    images: 'Logo, signature and seal',
    imagesDetail: 'From your phones and from our server.',
    offline: 'Connect to delete your account.',
    unconfirmed:
      'We could not confirm the deletion. Try again. If it did go through, this phone will erase your data when it reconnects.',
    confirmTitle: 'Delete your account?',
    confirm: 'Delete permanently',
  },
  deleted: {
    title: 'This account was deleted',
    body: 'It was deleted from another phone. Back up the jobs on this one, then erase them to continue.',
    erase: 'Erase and sign out',
    confirmTitle: 'Erase your Siteslip data?',
    confirm: 'Erase permanently',
  },
};
