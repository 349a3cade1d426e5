export const signIn = {
  tagline: 'Your vehicles, licence and deadlines, without the queue.',
  title: 'Sign in or register',
  hint: 'We will text you a one-time code.',
  phone: 'Mobile number',
  sendCode: 'Send code',
  otherLanguage: '中文',
  noSignInNeeded: 'No sign-in needed',
  codeTitle: 'Enter the code',
  codeSentTo: 'Sent to +86 {{phone}}. Valid for 10 minutes.',
  code: 'Six-digit code',
  submit: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'A new code is on its way',
  dormantTitle: 'One more check',
  notMyAccount: 'This is not my account',
  notMyAccountMessage:
    'This number will be detached from the old account, and you can register with it yourself.',
  notMyAccountConfirm: 'Register as new',
};

export const register = {
  title: 'Register',
  detailsTitle: 'Your details',
  detailsHint: 'Enter them exactly as on your resident ID card.',
  name: 'Legal name',
  idNumber: 'ID number',
  confirmedPhone: 'Confirmed phone',
  homeRegion: 'Home region',
  consent:
    'I agree to the privacy notice, including the use of my ID number and face photo for the identity check.',
  useAnotherNumber: 'Use another number',
  photoTitle: 'Face photo',
  photoHint: 'A reviewer compares it with your official record.',
  photoTipsTitle: 'For a photo that passes',
  photoTips:
    'Face the camera in even light. Take off any hat, mask or sunglasses, and keep other people out of the picture.',
  photoRequired: 'Add a photo of your face first',
  editDetails: 'Edit my details',
  submit: 'Submit for review',
  submitted: 'Sent for review',
};

export const verification = {
  pending_verification: 'Identity check pending',
  verified: 'Verified',
  rejected: 'Identity check failed',
  pendingTitle: 'We are checking your identity',
  checkAgain: 'Check again',
  rejectedTitle: 'We could not confirm your identity',
  correct: 'Correct and resubmit',
};

export const profile = {
  personalData: 'Personal data',
  phone: 'Phone',
  homeRegionSaved: 'Home region changed',
  settings: 'Settings',
  language: 'Language',
  languages: {system: 'Same as phone', en: 'English', zh: '简体中文'},
  theme: 'Theme',
  themes: {system: 'Same as phone', light: 'Light', dark: 'Dark'},
  about: 'About',
  version: 'Version',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Saved lists and unsent drafts are removed from this phone. Your account stays as it is.',
};

export const privacy = {
  title: 'Privacy notice',
  collected: {
    title: 'What we keep',
    text: 'Your phone number, name, ID number, home region and face photo, the records you link, and the requests and photos you send. Your ID number is stored encrypted.',
  },
  purpose: {
    title: 'Why, and who sees it',
    text: 'Only to confirm who you are and to handle your traffic business. Reviewers see the cases of their own region, and each look at a photo is recorded. Nothing is sold or used for advertising.',
  },
  location: {
    title: 'Your location',
    text: 'Used only if you allow it, to list nearby offices. It leaves your phone rounded to about 1 km, and we never store it.',
  },
  deletion: {
    title: 'Deleting your account',
    text: 'You can delete your account in Profile. That erases your profile, phone number and face photo. Official records, such as violations and applications, stay with the authority.',
  },
};

export const deletion = {
  title: 'Delete account',
  erasedTitle: 'What is erased',
  erased:
    'Your profile, phone number, face photo, reminders and drafts. Your vehicles and licence are unlinked.',
  keptTitle: 'What the authority keeps',
  kept: 'All official records. Nothing is cancelled: fines are still owed, and requests, bookings and deadlines still stand.',
  openTitle: 'Stays open or owed',
  nothingOpen: 'Nothing is open on this account',
  open: {
    unhandled: 'Unhandled violations',
    fines: 'Unpaid fines',
    applications: 'Open applications',
    deferrals: 'Deferrals, with their driving ban',
    exams: 'Booked exams',
    plates: 'Held plate numbers',
  },
  submit: 'Delete my account',
  confirmTitle: 'Delete your account?',
  confirmMessage:
    'This cannot be undone. To use Lutong again, you must register and pass a new identity check.',
  confirm: 'Delete',
  done: 'Your account is deleted',
};
