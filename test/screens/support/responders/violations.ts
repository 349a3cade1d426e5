import type {Responders} from '.';

function findViolation({violations}: Record<string, any>, {params}) {
  return violations.find(({id}) => id === params.id);
}

export const violationResponders = {
  listViolations: ({violations = []}, {query}) => ({
    items: violations.filter(
      ({state}) => (state === 'unhandled') === (query.filter === 'unhandled'),
    ),
    next: null,
  }),
  getViolation: findViolation,
  getEvidencePhoto: () => ({dataUri: 'data:image/jpeg;base64,'}),
  handleViolation: (records, request) =>
    Object.assign(findViolation(records, request), {state: 'handled_unpaid'}),
  startPayment: () => ({
    pageUrl: 'https://pay.example/page',
    returnUrl: 'https://api.lutong.example/payments/return',
  }),
} satisfies Partial<Responders>;
