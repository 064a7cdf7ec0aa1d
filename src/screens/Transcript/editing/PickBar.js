import ListChecks from 'lucide-react-native/icons/list-checks';
import Quote from 'lucide-react-native/icons/quote';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Button, Label, Row } from '../../../components/common';
import { useDesk, useView } from '../../../hooks/useDesk';
import { inBackground } from '../../../services/runner';
import { deleteLines } from '../../../services/transcript/edits';
import { copyQuote } from '../../../services/transcript/quotes';
import { toast } from '../../../stores/dialogs';
import { Tool } from './Tool';

/** What can be done to the picked lines. */
export function PickBar({ lines }) {
  const { t } = useTranslation('transcript');
  const { jobId, pick, openSheet, offerUndo } = useDesk();
  const picked = useView(view => view.picked);
  const isPicked = line => picked?.has(line.id);
  const ids = lines.filter(isPicked).map(line => line.id);
  const range = lines.slice(
    lines.findIndex(isPicked),
    lines.findLastIndex(isPicked) + 1,
  );
  const count = ids.length;
  const finishWith = act => () =>
    inBackground(async () => {
      await act();
      pick(null);
    });
  const quote = async () => {
    await copyQuote(jobId, ids);
    toast(t('copied'));
  };
  const remove = async () => {
    await deleteLines(jobId, ids);
    offerUndo(t('removed', { count }));
  };
  return (
    <>
      <Row spread>
        <Label kind="strong" role="status">
          {count > 0 ? t('picked', { count }) : t('pickHint')}
        </Label>
        <Button kind="quiet" title={t('cancel')} onPress={() => pick(null)} />
      </Row>
      <Row>
        <Tool
          icon={ListChecks}
          title={t('pickBetween')}
          disabled={range.length <= count}
          onPress={() => pick(range.map(line => line.id))}
        />
        <Tool
          icon={UserRound}
          title={t('saidBy')}
          disabled={count === 0}
          onPress={() => openSheet('saidBy', { ids })}
        />
        <Tool
          icon={Quote}
          title={t('quote')}
          disabled={count === 0}
          onPress={finishWith(quote)}
        />
        <Tool
          icon={Trash}
          title={t('remove')}
          disabled={count === 0}
          onPress={finishWith(remove)}
        />
      </Row>
    </>
  );
}
