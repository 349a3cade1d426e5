import type {ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {createApiError} from '../../api/apiError';
import {useActionBlocker, type Gate} from '../../hooks/useActionBlocker';
import type {SubmissionStatus} from '../../hooks/useSubmission';
import {Button, type ButtonProps} from '../basic/Button';
import {Column} from '../basic/Layout';
import {ErrorNotice} from '../feedback/ErrorNotice';

interface SubmitButtonProps extends Omit<ButtonProps, 'isBusy'> {
  gate?: Gate;
  /** Supplies the spinner and the error notice. */
  submission?: SubmissionStatus;
}

/** An action that reaches the server. When unavailable, it is disabled under the reason. */
export function SubmitButton({
  gate = {},
  submission,
  isDisabled,
  onPress,
  ...buttonProps
}: SubmitButtonProps): ReactNode {
  const blocker = useActionBlocker(gate);
  return (
    <Column>
      {blocker && (
        <ErrorNotice
          tone="warning"
          error={createApiError(blocker)}
          gate={gate}
        />
      )}
      {!blocker && submission?.error && (
        <ErrorNotice error={submission.error} gate={gate} />
      )}
      <Button
        {...buttonProps}
        isBusy={submission?.isSubmitting}
        isDisabled={isDisabled || blocker !== null}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      />
    </Column>
  );
}
