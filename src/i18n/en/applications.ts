import {APPLICATION_TERMS} from '@lutong/contract';

export const {
  kinds: applicationKinds,
  states: applicationStates,
  reasons: applicationReasons,
  closureCauses,
} = APPLICATION_TERMS.en;

export const applications = {
  detailTitle: 'Application',
  filter: 'Show',
  filters: {all: 'All', open: 'Open', closed: 'Closed'},
  empty: {
    all: 'No applications yet',
    open: 'No open applications',
    closed: 'No closed applications',
  },
  emptyHint:
    'Your deferral and replacement requests appear here, with every step of their review.',
  startDeferral: 'Defer a due date',
  startReplacement: 'Request a replacement',
  until: 'until {{date}}',
  reference: 'Reference',
  copyReference: 'Copy reference',
  referenceCopied: 'Reference copied',
  view: 'View application',
  viewExisting: 'View the request already sent',
  viewSuccessor: 'View the newer request',
  submit: 'Submit request',
  dates: {
    requested: {from: 'Due date', to: 'Requested date'},
    granted: {from: 'Was due', to: 'Deferred until'},
  },
  history: 'History',
  details: 'Details',
  reason: 'Reason',
  region: 'Handled in',
  proof: 'Proof',
  pendingDeferral: 'Nothing is deferred yet',
  pendingDeferralHint:
    'Until the request is approved, the due date is still {{date}}.',
  waiting: 'Waiting for a decision',
  beingIssued: 'Your replacement is being made',
  beingIssuedHint: 'You will get a reminder when it has been issued.',
  issued: 'Your replacement was issued',
  issuedHint: {
    delivery: 'It was sent to the address below.',
    pickup: 'Bring your ID card to the office below to collect it.',
  },
  rejectReason: 'Why it was rejected',
  earlierRejection: 'Why the last request was rejected',
  resubmit: 'Fix and resubmit',
  replaceDraft: {
    title: 'You already have a draft',
    message: 'Starting again from this request replaces that draft.',
    confirm: 'Start again',
  },
  withdraw: 'Withdraw request',
  withdrawTitle: 'Withdraw this request?',
  withdrawMessage:
    'It will not be reviewed, and nothing on your record changes. You can send a new request later.',
  keep: 'Keep it',
  withdrawn: 'Request withdrawn',
  tooLateToWithdraw:
    'This request has moved on and can no longer be withdrawn.',
  withdrawnTitle: 'You withdrew this request',
  withdrawnHint: 'It changed nothing on your record.',
};

export const receipt = {
  title: 'Request sent',
  next: 'What happens next',
  review: 'A reviewer checks it',
  reviewHint: 'You can withdraw it until the review starts.',
  decision: 'You get the result here',
  decisionHint:
    'Each change appears under Reminders, so open the app again to check.',
  approval: 'If it is approved',
  deferralHint:
    'The due date becomes {{date}}, and you may not drive until you have done what was deferred.',
  deliveryHint: 'The replacement is sent to your address.',
  pickupHint: 'Collect the replacement at the office you chose.',
};

export const attachments = {
  name: 'Photo {{number}}',
  count: '{{added}} of up to {{max}} photos',
  addAnother: 'Add another photo',
  uploaded: 'Uploaded',
  notUploaded: 'Not uploaded yet',
  missing: '{{name}} is no longer on this phone. Take it again.',
  retry: 'Upload {{name}}',
  retake: 'Retake {{name}}',
  remove: 'Remove {{name}}',
};

export const replacement = {
  title: 'Replacement Request',
  nothingLinked: 'Link a record first',
  nothingLinkedHint:
    'Replacements are issued for a vehicle or licence that is linked to your account.',
  item: 'What needs replacing?',
  items: {
    reissue_cert: 'Registration certificate',
    reissue_plate: 'Plates',
    reissue_licence: 'Driving licence',
    reissue_sticker: 'Inspection sticker',
  },
  noTarget: {
    vehicle: 'Needs a linked vehicle that is not scrapped',
    licence: 'Needs a linked licence that is not revoked',
  },
  vehicle: 'Vehicle',
  method: 'How will you get it?',
  methods: {delivery: 'Delivery', pickup: 'Office pickup'},
  address: 'Delivery address',
  addressPlaceholder: 'Recipient, phone number and full address',
  office: 'Pickup office',
  chooseItemFirst: 'Make your choices above to see the offices.',
  noOffice: 'No office in this region hands out replacements. Choose delivery.',
  requiredPhoto: 'Photo',
  optionalPhoto: 'Photo (optional)',
  photoHint: {
    reissue_cert: 'The damaged certificate, if you still have it.',
    reissue_plate:
      'The vehicle, showing the damaged plate or where it is missing.',
    reissue_licence:
      'A recent head-and-shoulders photo of you on a white background.',
    reissue_sticker: 'The damaged sticker, if you still have it.',
  },
  incomplete: 'Something is missing. See the messages above.',
};
