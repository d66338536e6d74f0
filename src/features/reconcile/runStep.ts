import type { AppContext } from '~/state/appContext';
import type { ReconcileStep } from '~/state/appStore';

/**
 * Runs `task` on the serial queue of `step`, and records its error or timeout in `stepErrors`.
 * Resolves to true on success and never rejects. `task` must not await the same queue.
 */
export async function runStep(
  context: AppContext,
  step: ReconcileStep,
  task: (context: AppContext) => Promise<void>,
): Promise<boolean> {
  let errorMessage: string | undefined;
  try {
    await context.queues[step].add(() => task(context));
  } catch (error) {
    errorMessage = String(error);
  }
  const { stepErrors } = context.store.getState();
  if (stepErrors[step] !== errorMessage) {
    context.store.setState({ stepErrors: { ...stepErrors, [step]: errorMessage } });
  }
  return errorMessage === undefined;
}
