import {
  FEN_PER_YUAN,
  type OrderRequest,
} from '../../server/src/features/payments/paymentGateway';

/** `violationNumber` needs no escaping: the import allows only `[\w-]`. */
export function renderPaymentPage({
  violationNumber,
  amountFen,
}: OrderRequest): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in payment authority</title>
<style>
  body { margin: 0; padding: 32px 16px; background: #fff; color: #111827;
    font: 15px/1.5 system-ui, sans-serif; text-align: center; }
  h1 { font-size: 18px; }
  strong { display: block; font-size: 40px; }
  form { display: grid; gap: 12px; margin: 32px 0 16px; }
  button { min-height: 52px; border: 1px solid #166534; border-radius: 8px;
    background: #fff; color: #166534; font: inherit; font-weight: 700; }
  button:first-child { background: #166534; color: #fff; }
</style>
<main>
  <h1>Stand-in payment authority</h1>
  <p><strong>¥${(amountFen / FEN_PER_YUAN).toFixed(2)}</strong> Violation ${violationNumber}</p>
  <form method="post">
    <button name="status" value="paid">Pay successfully</button>
    <button name="status" value="pending">Leave pending</button>
    <button name="status" value="failed">Fail the payment</button>
  </form>
  <p>No money moves. A pending payment succeeds after 30 seconds and sends no confirmation, so only a refresh finds it.</p>
</main>
</html>`;
}
