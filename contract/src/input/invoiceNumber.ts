import {createIdentifierSchema} from './identifier';

/** 8 digits on a paper invoice and 20 on a digital one. */
export const invoiceNumberSchema = createIdentifierSchema(compact => {
  const value = compact.replace(/^(NO|№|发票号码):?/, '');
  if (/^(\d{8}|\d{20})$/.test(value)) {
    return {value};
  }
  // A paper invoice prints its 12-digit code directly above the number.
  return {error: /^\d{12}$/.test(value) ? 'invoice_code' : 'invoice_length'};
});
