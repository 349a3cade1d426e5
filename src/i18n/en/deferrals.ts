export const deferrals = {
  introTitle: 'Can’t make it in time?',
  intro:
    'A deferral moves a licence due date by up to 3 years. You may not drive while it runs.',
  shortcut: 'Ask to defer',
  noLicence: 'Link your licence first',
  noLicenceHint: 'Then you can see which of its due dates can be deferred.',
  meaning: {
    renewal: 'Exchanging your licence for a new one before it expires.',
    review:
      'A periodic check of your record, mainly for bus and lorry drivers.',
    medical:
      'Proof that you are fit to drive, required from age 70 or with class C5.',
  },
  due: 'Due {{date}}',
  localDeadline: 'Deadline in your time: {{time}}',
  status: {
    eligible: 'Can be deferred until {{date}}',
    not_open: 'Deferral opens on {{date}}',
    reopens: 'A further deferral opens on {{date}}',
    in_progress: 'Request in progress',
    not_required: 'Not required for your licence',
    no_date_left: 'Over 3 years overdue, so no date is left to defer to',
    revoked: 'A revoked licence cannot be deferred',
  },
  deferredUntil: 'Deferred until {{date}}',
  deferredHint:
    'It was first due on {{date}}. You may not drive until it is done.',
  mayBeCancelled: 'Your licence may have been cancelled',
  mayBeCancelledHint:
    'This is over a year overdue. You can still ask, and the reviewer will check.',
  start: {
    renewal: 'Defer renewal',
    review: 'Defer review',
    medical: 'Defer certificate',
  },
  resumeDraft: 'Continue draft',
  draftNotSent: 'Draft, not sent yet',
  deleteDraft: 'Delete draft',
  deleteDraftTitle: 'Delete this draft?',
  deleteDraftMessage: 'Its reason, photos and date will be lost.',
};

export const absence = {
  title: 'While you are away',
  open: 'I am away until…',
  until: 'I am away until',
  dueCount_one: '{{count}} thing is due by then',
  dueCount_other: '{{count}} things are due by then',
  nothingDue: 'Nothing is due by then',
  linkedOnly: 'This covers the vehicles and licence that you have linked.',
  notDeferrable: 'Cannot be deferred',
  advice: {
    inspection:
      'Ask someone to take the vehicle for inspection, or keep it off the road after this date.',
    insurance:
      'Renew it with your insurer, or keep the vehicle off the road after this date.',
  },
  tooLong: 'One deferral will not be enough',
  tooLongHint:
    'It can reach {{date}} at most. Ask again in the 90 days before it ends.',
};

export const deferralRequest = {
  title: 'Deferral Request',
  steps: {
    type: 'What do you need to defer?',
    reason: 'What is the reason?',
    proof: 'Add your proof',
    date: 'Choose the new date',
    review: 'Check and send',
  },
  previous: 'Previous',
  draftSaved:
    'Your draft is saved on this phone. It is sent only when you submit it.',
  noDriving: 'A deferral is not permission to drive',
  proofSummary: {
    abroad: 'Proof: exit stamp, visa or residence permit',
    illness: 'Proof: diagnosis or hospital record',
    other: 'Military service, for example. Proof: an official letter',
  },
  proof: {
    abroad:
      'Photograph your passport’s photo page, and an exit stamp, visa, residence permit, or letter from your school or employer abroad.',
    illness:
      'Photograph a diagnosis, admission or discharge record that shows your name, its date and the hospital’s stamp.',
    other:
      'Photograph an official letter that names you and shows why you cannot attend, such as a certificate of military service.',
  },
  optionalNote: 'Note for the reviewer (optional)',
  requiredNote: 'Explain your reason',
  tipsTitle: 'Keep it readable',
  tips: 'Lay the page flat in good light, with all four corners in view. Tap a photo to check it.',
  dateHint:
    'Any day from {{earliest}} to {{latest}}. Leave yourself enough time to get it done.',
  dateOutOfRange: 'Choose a date from {{earliest}} to {{latest}}',
  dateUnreadable:
    'Type a real date as year-month-day, from {{earliest}} to {{latest}}',
  datePlaceholder: 'YYYY-MM-DD',
  newDate: 'New due date',
  openCalendar: 'Choose on a calendar',
  currentDate: 'Current due date',
  ifApproved: 'If approved',
  acknowledgement:
    'I understand that I may not drive during the deferral, and must still meet the new due date.',
};

export const calendar = {
  year: 'Year',
  chooseMonth: 'Choose a month',
  monthFormat: 'MMMM YYYY',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  shortcuts: {
    threeMonths: '3 months',
    sixMonths: '6 months',
    oneYear: '1 year',
    latest: 'The latest',
  },
};
