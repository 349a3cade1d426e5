import type {ReactNode} from 'react';
import type {PaymentViewProps} from '../../../src/types/device';

const FRAME_STYLE = {flex: 1, border: 0};

/** Works because the stand-in payment page has the preview's origin. */
export function PaymentFrame({
  pageUrl,
  returnUrl,
  onReturn,
}: PaymentViewProps): ReactNode {
  return (
    <iframe
      title="Payment page"
      src={pageUrl}
      style={FRAME_STYLE}
      onLoad={({currentTarget}) => {
        if (currentTarget.contentDocument?.URL.startsWith(returnUrl)) {
          onReturn();
        }
      }}
    />
  );
}
