// Keeps what billing learns in the store, and announces a purchase once, when it turns Pro on.
import type { Ledger } from '../../services/billing/confirmer';
import { selectLanguage } from '../../store/device';
import { selectSession } from '../../store/library';
import { noticeShown } from '../../store/notices';
import { sameJson } from '../../store/persistence/sameJson';
import { proChanged, selectIsPro, selectPro } from '../../store/pro';
import { proNoticeStrings } from '../../strings/proNotices';
import type { TaskContext } from '../context';

export function createLedger({ store, clock, flush }: TaskContext): Ledger {
  const signedInUser = () => selectSession(store.getState())?.userId;
  const isPro = () => selectIsPro(store.getState(), clock.now());

  function change(patch: Parameters<typeof proChanged>[0]): void {
    const before = selectPro(store.getState());
    if (!sameJson(before, { ...before, ...patch })) store.dispatch(proChanged(patch));
  }

  return {
    read() {
      const { info, waiting, device } = selectPro(store.getState());
      return { info, waiting, device, userId: signedInUser() };
    },
    note: change,
    record({ device, account, heldElsewhere }, userId) {
      const awaited = selectPro(store.getState()).waiting !== null && !isPro();
      // An answer for someone who has since signed out says nothing of the present account.
      change(userId === signedInUser() ? { device, account, heldElsewhere } : { device });
      if (awaited && isPro()) {
        const text = proNoticeStrings[selectLanguage(store.getState())].subscribed;
        store.dispatch(noticeShown({ icon: 'crown', text }));
      }
    },
    flush,
  };
}
