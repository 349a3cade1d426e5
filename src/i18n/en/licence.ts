export const licence = {
  title: 'My Licence',
  linkTitle: 'Link your driving licence',
  linkHint: 'See your points and due dates, and get reminded in time.',
  sameAsId: 'Licence number is the same as my ID number',
  number: 'Licence number',
  fileNumber: 'File number',
  fileNumberGuide:
    'The file number (档案编号) is at the upper right of the second page (副页).',
  link: 'Link licence',
  linked: 'Your licence is linked',
  unlink: 'Unlink licence',
  unlinkTitle: 'Unlink your licence?',
  unlinkMessage:
    'Its points, due dates, deferrals and open applications stay as they are. You will no longer be reminded of them.',
  unlinked: 'Your licence is unlinked',
  cardTitle: 'Driving licence',
  validUntil: 'Valid until',
  issuedIn: 'Issued in',
  longTerm: 'Long-term',
  notRequired: 'Not required',
  deferredFrom: 'Deferred from {{date}}',
  pointsTitle: 'Points',
  pointsUsed: '{{count}} of 12 points used',
  pointsHint: 'At 12 points the licence is withheld.',
  dueDates: 'Due dates',
  record: 'Record',
  status: {
    valid: 'Valid',
    expired: 'Expired',
    suspended: 'Suspended',
    revoked: 'Revoked',
  },
  mayIDrive: 'May I drive?',
  answer: {
    yes: 'Yes, you may drive',
    no: 'No, you may not drive',
    uncertain: 'Check with an office first',
  },
  reason: {
    valid: 'Your licence is valid for the classes shown.',
    revoked: 'Your licence has been revoked.',
    suspended: 'Your licence is suspended.',
    deferred:
      'Driving is forbidden during a deferral, until you have done what was deferred and the registry shows it.',
    expired: 'Your licence has expired. Renew it at an office.',
    points_full:
      'You have reached 12 points. You must complete the required study and pass the exam first.',
    review_overdue:
      'Your licence review is overdue, and driving before it is done can be penalised.',
    medical_overdue:
      'Your medical certificate is overdue, and your licence can be cancelled without it.',
  },
  recordedToday: 'Based on today’s registry record.',
  recordAge_one: 'Based on the registry record of {{date}}, {{count}} day old.',
  recordAge_other:
    'Based on the registry record of {{date}}, {{count}} days old.',
};

export const licenceClasses = {
  A1: 'Large bus',
  A2: 'Heavy articulated vehicle',
  A3: 'City bus',
  B1: 'Medium bus',
  B2: 'Large lorry',
  C1: 'Car',
  C2: 'Automatic car',
  C3: 'Low-speed lorry',
  C4: 'Three-wheel truck',
  C5: 'Adapted car',
  C6: 'Light towing',
  D: 'Three-wheel motorcycle',
  E: 'Motorcycle',
  F: 'Moped',
  M: 'Wheeled machinery',
  N: 'Trolleybus',
  P: 'Tram',
};
