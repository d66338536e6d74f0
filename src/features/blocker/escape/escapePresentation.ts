import { findReasonIssue, MAX_REASON_LENGTH, MIN_REASON_LENGTH } from '~/domain/escapeUse';
import { getMaxLengthError } from '~/domain/text';

import { type BlockStatus, formatStatusTime } from '../blockStatusPresentation';

/** A short reason is an error only after `hasSubmitted`, because every reason starts short. */
export function getReasonError(reason: string, hasSubmitted: boolean): string | null {
  if (hasSubmitted && findReasonIssue(reason) === 'tooShort') {
    return `Write at least ${MIN_REASON_LENGTH} characters first.`;
  }
  return getMaxLengthError(reason, MAX_REASON_LENGTH, 'reason');
}

/** Describes why the escape hatch cannot be used in `status`. Returns null if it can. */
export function presentEscapeNotice(
  status: BlockStatus,
): { title: string; message: string } | null {
  const { state } = status;
  if (status.enforcement === 'permissionMissing' || !('escapeUse' in state)) {
    return {
      title: 'No block is running',
      message: 'Your apps are open, so there is nothing to escape.',
    };
  }
  if (state.kind === 'escaped') {
    return state.escapeEnd < state.window.end
      ? {
          title: `Open until ${formatStatusTime(state.escapeEnd, status)}`,
          message: 'The shield comes back by itself, even with Daymark closed.',
        }
      : {
          title: 'Your apps are open',
          message: 'This block ends before your escape would, so they stay open.',
        };
  }
  if (state.escapeUse === null) return null;
  return {
    title: 'Already used in this block',
    message: `Each block has one escape. Your apps open again at ${formatStatusTime(state.window.end, status)}.`,
  };
}
