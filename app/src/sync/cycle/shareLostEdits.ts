import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import { callApi } from '../callApi';
import { clashIdOfSave, isWholeSave, lostEditOf } from '../queue/lostEdits';
import { removeGroup } from '../queue/notSavedActions';
import type { CycleParts } from './CycleParts';

/**
 * Sends each lost edit that has no clash yet, and unlists those whose clash another device has settled.
 * Resolves to whether it sent any.
 */
export async function shareLostEdits({
  local,
  transport,
}: CycleParts): Promise<boolean> {
  let hasSent = false;
  for (const notSaved of local.summary.notSaved) {
    const { replica } = local.view;
    const lost = lostEditOf(replica, notSaved);
    if (!lost) continue;
    const id = clashIdOfSave(notSaved);
    if (replica.wasRemoved('clashes', id)) {
      // The other devices were shown the edit alone, so a save that holds more stays listed.
      if (isWholeSave(notSaved, lost))
        await local.change(() => removeGroup(local, notSaved.key));
    } else if (!replica.get('clashes', id)) {
      try {
        await callApi(transport, 'POST', '/sync/lost-edits', { id, lost });
        hasSent = true;
      } catch (error) {
        // As when the account is full. The edit is still listed here, and the next cycle tries again.
        if (!(error instanceof Refusal)) throw error;
      }
    }
  }
  return hasSent;
}
