import { useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useServices } from '../../context/ServicesContext';
import { attemptNotes, useKeyAttempts } from './attemptNotes';
import { holdSecret } from './heldSecret';
import { createKeyMaker } from './keyMaker';
import { putKeyInList } from './keyQueries';

const mutationKey = ['keyCreation'];

class NotUnlocked extends Error {
  name = 'not_unlocked';
}

/** The New key form's calls, one at a time. The secret goes to `holdSecret`, and never through the mutation. */
export function useKeyCreation() {
  const { api, deviceLock } = useServices();
  const queryClient = useQueryClient();
  const { open } = useKeyAttempts();
  const maker = createKeyMaker({
    api,
    attempts: attemptNotes(queryClient),
    onKey: (key) => putKeyInList(queryClient, key),
    onSecret: holdSecret,
  });
  const { mutate, data, error, variables, isPending } = useMutation({
    mutationKey,
    mutationFn: ({ work }) => work(),
    meta: { showsError: () => true },
  });

  function run(action, work, options) {
    // A second tap can come before the button is drawn as busy.
    if (!queryClient.isMutating({ mutationKey })) mutate({ action, work, openBefore: open }, options);
  }

  async function unlockAndMake(form) {
    if (!(await deviceLock.unlock(t('keys:new.unlock')))) throw new NotUnlocked();
    return { key: await maker.make(form) };
  }

  return {
    create: (form, options) => run('create', () => unlockAndMake(form), options),
    giveUp: () => run('giveUp', () => maker.giveUp().then(() => ({ gaveUp: true }))),
    /** @type {'create' | 'giveUp' | null} */
    running: isPending ? variables.action : null,
    /** The attempt that is left to settle. One that is still under way does not count. */
    unsettled: isPending ? variables.openBefore : open,
    newKey: data?.key,
    gaveUp: Boolean(data?.gaveUp),
    /** A first silence is no error to show, since `unsettled` then says more. */
    error: error?.status === null && !variables.openBefore ? null : error,
  };
}
