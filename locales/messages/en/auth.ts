export const auth = {
  offline: 'Connect to sign in the first time.',
  sendCode: 'Send code',
  welcome: {
    tagline: 'Quote at the door.\nInvoice when the job is done.\nType it once.',
    signIn: 'Sign in with email',
    worksOffline: 'After this, everything works without signal.',
  },
  email: {
    title: "What's your email?",
    body: 'We will send you a 6-digit code. There is no password, and a new address starts a new account.',
    label: 'Email address',
  },
  code: {
    title: 'Check your email',
    body: 'Enter the code we sent to %{email}.',
    label: '6-digit code',
    hint: 'It lasts 10 minutes. If you cannot find it, look in your spam folder.',
    verifying: 'Signing in',
    resend: 'Send a new code',
    resent: 'We sent a new code. The earlier one no longer works.',
  },
  failure: {
    wrongCode: 'That code is not right. Check the newest email and enter it again.',
    expiredCode: 'That code has expired. Send a new code.',
    tooManyAttempts: 'Too many wrong tries. Send a new code.',
    rateLimitedMinutes: {
      one: 'Too many requests. Try again in %{count} minute.',
      other: 'Too many requests. Try again in %{count} minutes.',
    },
    rateLimitedHours: {
      one: 'Too many requests. Try again in %{count} hour.',
      other: 'Too many requests. Try again in %{count} hours.',
    },
    mailUnavailable: 'We could not send the email. Check the address, or try again in a few minutes.',
    serverUnavailable: 'Siteslip is not answering. Check your connection and try again.',
    notStored: 'This phone could not save your sign-in. Free up some space, then send a new code.',
  },
  again: {
    title: 'Sign in again',
    body: 'Your sign-in has ended. Your jobs are safe on this phone, and you can keep working on them.',
    codeDestination: 'We will send a code to this address.',
    offline: 'Connect to sign in again.',
    done: 'You are signed in again.',
  },
  signOut: {
    title: 'Sign out?',
    body: 'Your jobs stay on this phone. To get back to them, you will need a connection and a code sent to %{email}.',
    confirm: 'Sign out',
    failed: 'You could not be signed out. Try again.',
  },
};
