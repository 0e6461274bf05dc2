export const auth = {
  signIn: {
    title: 'Your spray log, always at hand.',
    message:
      'Log treatments in the orchard, even with no signal. Export the record for an inspection in moments.',
    email: 'Email address',
    emailPlaceholder: 'e.g. orchard@example.com',
    hint: 'We will send a 6-digit code. No password needed.',
    sendCode: 'Send code',
    invalidEmail: 'Enter a full email address, such as orchard@example.com.',
    mailUnavailable: 'We could not send the email. Try again in a moment.',
    expired: 'Sign in again. Unsent entries are waiting safely on this device.',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a 6-digit code to {{email}}.',
    label: 'Code from the email',
    hint: 'The code is valid for 10 minutes. No email? Check your spam folder.',
    submit: 'Sign in',
    incomplete: 'Enter all 6 digits.',
    invalid: 'The code is wrong or has expired. Check the digits or send a new one.',
    resend: 'Send a new code',
    resendIn: 'You can send a new code in {{seconds}} s',
    resent: 'We sent a new code',
  },
  onboarding: {
    title: 'Tell us about you',
    message: 'We will fit the journal to your work. You can change all of this in Settings.',
    submit: 'Open the journal',
    changeAccount: 'Use another email address',
  },
  profile: {
    userType: 'How do you grow?',
    userTypes: {
      pro: {
        title: 'Professional',
        message: 'An orchard or farm, with the record for inspections',
      },
      hobby: { title: 'Hobby', message: 'A garden or allotment, with no statutory fields' },
    },
    farmName: 'Farm name',
    farmNamePlaceholder: 'e.g. Forest Edge Orchard',
    farmNameHint: 'Shown at the top of your printouts.',
    areaUnit: 'Area unit',
    areaUnits: { ha: 'Hectares', a: 'Ares' },
  },
  storageError: {
    title: 'The journal cannot be opened',
    message:
      'This device did not give access to the saved data. Nothing was deleted. Free up some space and try again.',
  },
};
