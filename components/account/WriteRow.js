import { ActionRow } from '../ui/ActionRow';
import { Spinner } from '../ui/Spinner';

/** An ActionRow that runs `action`, a useAction result, and shows its progress. */
export function WriteRow({ action: { runAction, isPending }, ...props }) {
  return (
    <ActionRow aria-busy={isPending} isWrite onPress={runAction} {...props}>
      {isPending && <Spinner />}
    </ActionRow>
  );
}
