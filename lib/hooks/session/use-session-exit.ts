import { discardSession, saveSession } from '@/lib/store/session/session-thunks';

import { useAppDispatch } from '../use-store';
import { useToast } from '../use-toast';

type SessionExit = {
  /** Resolves to whether the session was saved. */
  saveAndClose: () => Promise<boolean>;
  discardAndClose: () => Promise<void>;
};

/** The two ways to end the open session, each with its toast. */
export function useSessionExit(): SessionExit {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  async function saveAndClose(): Promise<boolean> {
    const isSaved = await dispatch(saveSession());
    if (isSaved) showToast('Session saved');
    return isSaved;
  }

  function discardAndClose(): Promise<void> {
    return dispatch(discardSession()).catch(() => showToast('Could not discard. Try again.'));
  }

  return { saveAndClose, discardAndClose };
}
