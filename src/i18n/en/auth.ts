export const auth = {
  tagline: 'Projects, chat and docs in one place',
  email: 'E-mail',
  emailPlaceholder: 'you@company.com',
  invalidEmail: 'Enter an e-mail address, like you@company.com.',
  password: 'Password',
  signIn: 'Sign in',
  sendLink: 'E-mail me a sign-in link',
  forgotPassword: 'Forgot password?',
  createAccount: 'Create account',
  notices: {
    sessionExpired: 'Your session has ended. Sign in again, and anything unsent will sync.',
    invite: 'To see your invite, sign in or create an account with the address it was sent to.',
    link: 'Sign in to open that link.',
  },
  requestCode: {
    signUp: {
      title: 'Create your account',
      hint: 'We’ll e-mail you a code to confirm the address.',
    },
    resetPassword: {
      title: 'Reset your password',
      hint: 'We’ll e-mail you a code. Then you can choose a new password.',
    },
    submit: 'Send code',
  },
  verifyCode: {
    title: 'Check your e-mail',
    hint: 'Open the link we sent to {{email}}, or type its code here. Both work for 10 minutes.',
    code: '6-digit code',
    submit: 'Continue',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  link: {
    verifying: 'Signing you in…',
    failed: 'Couldn’t sign you in',
    backToSignIn: 'Back to sign-in',
    signedIn: 'You’re already signed in as {{email}}.',
  },
  errors: {
    invalid_credentials: 'That e-mail and password don’t match.',
    invalid_link: 'That link has expired or was already used. Ask for a new one.',
    invalid_code: 'That code isn’t right. Check the newest e-mail.',
    code_expired: 'That code no longer works. Send a new one.',
  },
} as const;
