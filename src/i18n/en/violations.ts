export const violations = {
  title: 'Violations',
  filter: 'Show',
  filters: {unhandled: 'Unhandled', handled: 'Handled'},
  empty: {
    noVehicles: {
      title: 'No vehicle linked',
      hint: 'Link a vehicle to see and handle its violations.',
    },
    unhandled: {
      title: 'Nothing to handle',
      hint: 'You will get a reminder if a violation is recorded for a linked vehicle.',
    },
    handled: {
      title: 'No handled violations',
      hint: 'Violations appear here once they are handled, with unpaid fines first.',
    },
  },
  openVehicles: 'Go to My Vehicles',

  detailTitle: 'Violation',
  fine: 'Fine',
  noFine: 'None',
  points: 'Points',
  time: 'Time',
  place: 'Place',
  code: 'Violation code',
  handledWarning: 'Handled, no fine',
  evidence: 'Evidence photos',
  evidencePhoto: 'Evidence photo {{number}}',
  noEvidence: 'No photos have been supplied',
  noEvidenceHint: 'You can ask to see them at an office.',

  handle: 'Handle',
  handleTitle: 'Handle violation',
  licenceHint:
    'A violation is recorded on the driver’s licence, even when it carries no points.',
  alreadyHandledHint: 'Go back to see whether a fine is still to be paid.',
  driver: 'Driver',
  driverStatement: 'I was driving, and I accept this penalty',
  otherDriverHint:
    'This cannot be undone. If someone else was driving, or you disagree, go to an office instead.',
  pointsBefore: 'Now',
  pointsAdded: 'This violation',
  pointsAfter: 'After handling',
  confirm: 'Confirm and handle',
  withholding: {
    title: 'Your licence will be withheld',
    message:
      'This brings you to 12 points. You must not drive until you have completed the required study and passed the exam.',
    confirm: 'Take the points',
  },
};

export const payment = {
  title: 'Pay fine',
  pay: 'Pay {{amount}}',
  check: 'Check again',
  reference: 'Payment reference',
  failedTitle: 'The last payment did not go through',
  failedHint: 'The fine is still unpaid. You can try again.',
  loadFailedTitle: 'The payment page could not be loaded',
  loadFailedHint:
    'Go back to see whether the fine was paid. If not, you can try again from there.',
};
