import { useTranslation } from 'react-i18next';
import { PromptSheet, Sheet } from '../../components/common';
import { useDesk, useView } from '../../hooks/useDesk';
import { addTerms } from '../../services/vocabulary';
import { TimesSheet } from './editing/TimesSheet';
import { ExportSheet } from './publishing/ExportSheet';
import { SaidBySheet } from './speakers/SaidBySheet';
import { SpeakerList } from './speakers/SpeakerList';
import { SpeakerSheet } from './speakers/SpeakerSheet';

function SpeakersSheet({ people, onClose }) {
  const { t } = useTranslation('transcript');
  return (
    <Sheet title={t('speakers')} onClose={onClose}>
      <SpeakerList people={people} />
    </Sheet>
  );
}

function TermSheet({ term, onClose }) {
  const { t } = useTranslation('transcript');
  return (
    <PromptSheet
      required
      title={t('account:vocabulary')}
      label={t('account:term')}
      hint={t('account:vocabularyDetail')}
      initial={term}
      saveLabel={t('addTerm')}
      onSave={addTerms}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  export: ExportSheet,
  saidBy: SaidBySheet,
  speaker: SpeakerSheet,
  speakers: SpeakersSheet,
  term: TermSheet,
  times: TimesSheet,
};

/** Whichever sheet the desk has open. */
export function Sheets(transcript) {
  const { closeSheet, editor } = useDesk();
  const { name, ...props } = useView(view => view.sheet) ?? {};
  const Open = SHEETS[name];
  const close = () => {
    closeSheet();
    editor.refocus();
  };
  return Open ? <Open {...transcript} {...props} onClose={close} /> : null;
}
