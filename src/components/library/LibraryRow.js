import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { formatClock, formatMoment } from '../../utils/format';
import { ItemRow } from '../common';
import { JobPill } from './JobPill';

const transcript = ({ id }, query) => ['Transcript', { jobId: id, query }];

const KINDS = {
  link: { icon: Link, tone: 'info', route: transcript },
  upload: { icon: Upload, tone: 'teal', route: transcript },
  record: { icon: Mic, tone: 'danger', route: transcript },
  sample: { icon: Play, tone: 'success', route: transcript },
  summary: {
    icon: ListChecks,
    tone: 'success',
    route: ({ id, jobId }) => ['Summary', { jobId, summaryId: id }],
  },
  clip: {
    icon: AudioLines,
    tone: 'violet',
    route: ({ id }) => ['Clip', { clipId: id }],
  },
  project: {
    icon: Clapperboard,
    tone: 'orange',
    route: ({ id }) => ['Editor', { projectId: id }],
  },
};

const dotted = parts => parts.filter(Boolean).join(' · ');

export function LibraryRow({ item, ignorePress, ...rest }) {
  const { t, i18n } = useTranslation('library');
  const navigation = useNavigation();
  const { icon, tone, route } = KINDS[item.kind];
  const kind = [
    t(`kinds.${item.kind}`),
    item.format && t(`summary:formats.${item.format}`),
  ];
  const details = [
    item.durationSec && formatClock(item.durationSec),
    formatMoment(item.time, i18n.language),
  ];
  return (
    <ItemRow
      icon={icon}
      tone={tone}
      kind={dotted(kind)}
      title={item.title}
      excerpt={item.found?.runs}
      detail={dotted(details)}
      state={item.state && item.state !== 'done' && <JobPill job={item} />}
      onPress={() =>
        !ignorePress?.() &&
        navigation.navigate(...route(item, item.found?.query))
      }
      {...rest}
    />
  );
}
