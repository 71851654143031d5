import type { ReactElement } from 'react';
import { useIsOnline } from '../../store/hooks';
import { Button, type ButtonProps } from '../ui/controls/Button';

/** A button that calls the server, and is therefore disabled while offline. */
export function SubmitButton(props: ButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return <Button {...props} isDisabled={props.isDisabled || !isOnline} />;
}
