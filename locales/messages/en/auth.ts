export const auth = {
  signOut: {
    title: 'Sign out?',
    body: 'Your jobs stay on this phone. To get back to them, you will need a connection and a code sent to %{email}.',
    confirm: 'Sign out',
    failed: 'You could not be signed out. Try again.',
  },
};
