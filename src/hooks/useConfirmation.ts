import {createRequiredContext} from './contexts';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Shows a dialog, and resolves with whether the user confirmed. */
export type RequestConfirmation = (
  request: ConfirmationRequest,
) => Promise<boolean>;

export const [ConfirmationContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>('ConfirmationContext');
