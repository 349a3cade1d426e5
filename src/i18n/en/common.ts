export const common = {
  appName: 'Lutong',
  back: 'Back',
  goBack: 'Go back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  choose: 'Choose',
  retry: 'Try again',
  loading: 'Loading',
  openSettings: 'Open Settings',
  findOffice: 'Find an office',
  allRegions: 'All regions',
  wholeProvince: '{{province}}, province-wide',
  otherProvince: 'Choose another province',
  step: 'Step {{current}} of {{total}}',
  offline: 'You are offline',
  offlineSince: 'Offline – last updated at {{time}}',
  staleSince: 'Service busy, try again – last updated at {{time}}',
  notLoadedTitle: 'Not loaded yet',
  notLoadedHint:
    'This has not been saved on your phone. It will load when you are back online.',
  loadFailedHint:
    'Your records are safe. This page could not be loaded just now.',
  notFoundHint: 'It may have been unlinked, transferred or removed.',
  moreWhenOnline: 'More will load when you are back online.',
  loadMore: 'Load more',
  crashTitle: 'Something went wrong',
  crashHint: 'Your records and drafts are safe.',
  discard: {
    title: 'Leave without sending?',
    message: 'What you entered here will be lost.',
    confirm: 'Leave',
    cancel: 'Keep editing',
  },
};

export const formats = {
  date: 'D MMM YYYY',
  dateTime: 'D MMM YYYY, HH:mm',
  beijingTime: '{{time}} (Beijing time)',
  dueToday: 'Due today',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  daysOverdue_one: '{{count}} day overdue',
  daysOverdue_other: '{{count}} days overdue',
  points_one: '{{count}} point',
  points_other: '{{count}} points',
};

export const tabs = {
  Home: 'Home',
  Applications: 'Applications',
  Reminders: 'Reminders',
  Profile: 'Profile',
};

export const features = {
  vehicles: 'Vehicles',
  licence: 'Licence',
  violations: 'Violations',
  exams: 'Exams',
  plate_pick: 'Plate pick',
  plate_custom: 'Custom plates',
  replacements: 'Replacements',
  deferrals: 'Deferrals',
};

export const deadlines = {
  inspection: 'Inspection',
  insurance: 'Insurance',
  renewal: 'Licence renewal',
  review: 'Licence review',
  medical: 'Medical certificate',
};

export const violationStates = {
  unhandled: 'Unhandled',
  handled_unpaid: 'Handled, unpaid',
  paid: 'Paid',
};
