export const plates = {
  title: 'Plate Pick',
  formTitle: 'Your new vehicle',
  formHint: 'Copy both from the sales invoice. It must be in your name.',
  invoiceNumber: 'Invoice number',
  vin: 'VIN',
  invoiceGuide:
    'Use the 8 or 20 digits marked 发票号码, not the 12-digit code marked 发票代码.',
  showNumbers: 'Show numbers',
  recentHolds: 'Your picks',
  earlierHolds: 'Earlier picks',
  chooseTitle: 'Choose a number',
  noCandidatesTitle: 'These numbers are no longer reserved',
  noCandidatesHint:
    'Go back and show the numbers again. You will get the same ones where they are still free.',
  fewCandidates_one: 'Only {{count}} free number was found',
  fewCandidates_other: 'Only {{count}} free numbers were found',
  refresh: 'Refresh',
  refreshesLeft_one: '{{count}} refresh left today',
  refreshesLeft_other: '{{count}} refreshes left today',
  pattern: 'Custom pattern',
  patternHint:
    'Type the last {{count}} characters, with ? for any character. A search that finds numbers uses one refresh.',
  searchPattern: 'Find matching numbers',
  patternMatches_one: '{{count}} matching number is listed above',
  patternMatches_other: '{{count}} matching numbers are listed above',
  hold: 'Hold this plate',
  holdTitle: 'Hold {{plate}}?',
  holdMessage:
    'It is kept for this vehicle for {{count}} days and cannot be changed. The other numbers are released.',
  holdAction: 'Hold',
  heldTitle: 'The plate is held for your vehicle',
  heldHint:
    'Register the vehicle before the hold ends, or the number is released.',
  done: 'Done',
  heldUntil: 'Held until {{time}}',
  vinLine: 'VIN {{vin}}',
  states: {
    offered: 'Offered',
    held: 'Held',
    used: 'Registered',
    expired: 'Expired',
  },
  expiredAt: 'The hold ended on {{time}}.',
  endReasons: {
    number_taken:
      'The registry gave this number to another vehicle. You can pick again.',
    vehicle_registered: 'The vehicle was registered with another plate.',
    invoice_changed: 'The invoice for this vehicle was replaced.',
  },
};
