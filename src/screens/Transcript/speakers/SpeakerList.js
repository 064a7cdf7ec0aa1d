import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SPEAKERS } from '../../../../core/speakers';
import {
  Chip,
  ErrorNotice,
  IconButton,
  Label,
  Pill,
  Row,
  Touchable,
  Working,
  WorkNotice,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useDesk } from '../../../hooks/useDesk';
import { useJob } from '../../../hooks/useJob';
import { useWork } from '../../../hooks/useWork';
import { speakerName } from '../../../services/transcript/reading';
import { regroupAs } from '../../../services/transcript/regroup';
import { speakerTone, themedStyles, useTheme } from '../../../theme';

const COUNTS = Array.from({ length: MAX_SPEAKERS }, (_, at) => at + 1);

function Person({ speaker }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { player, openSheet } = useDesk();
  const name = speakerName(speaker);
  const tone = speakerTone(speaker.number);
  const backgroundColor = useTheme().tone[tone].text;
  const share = `${Math.round(speaker.share * 100)}%`;
  return (
    <Row>
      <Touchable
        aria-label={t('changeNamed', { name })}
        style={styles.person}
        onPress={() => openSheet('speaker', { speaker })}
      >
        <Row spread>
          <Pill title={name} tone={tone} />
          <Label kind="small" color="muted">
            {share}
          </Label>
        </Row>
        <View style={styles.track}>
          <View style={[styles.share, { backgroundColor, width: share }]} />
        </View>
      </Touchable>
      <IconButton
        icon={Play}
        iconSize={18}
        label={t('hearNamed', { name })}
        onPress={() => player.playSpan(speaker.longest)}
      />
    </Row>
  );
}

/** Who speaks and how much, and the question that regroups them. */
export function SpeakerList({ people }) {
  const styles = useStyles();
  const job = useJob(useDesk().jobId);
  return (
    <>
      <View style={styles.people}>
        {people.map(speaker => (
          <Person key={speaker.id} speaker={speaker} />
        ))}
      </View>
      {job?.source !== 'sample' && <HowMany people={people} />}
    </>
  );
}

function HowMany({ people }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { jobId } = useDesk();
  const regroup = useAction(count => regroupAs(jobId, count));
  const work = useWork('regroup', jobId);
  return (
    <>
      <View>
        <Label kind="strong">{t('howMany')}</Label>
        <Label kind="small" color="muted">
          {t('howManyHint')}
        </Label>
      </View>
      <Row
        wrap
        role="radiogroup"
        aria-label={t('howMany')}
        style={styles.counts}
      >
        {COUNTS.map(count => (
          <Chip
            key={count}
            title={String(count)}
            aria-label={t('people', { count })}
            selected={!work && count === people.length}
            style={styles.count}
            onPress={() => regroup.run(count)}
          />
        ))}
      </Row>
      {work && !work.error && <Working message={t('regrouping')} />}
      <WorkNotice kind="regroup" id={jobId} />
      <ErrorNotice error={regroup.error} />
    </>
  );
}

const useStyles = themedStyles(({ color, space }) => ({
  people: { gap: space.sm },
  person: { flex: 1, justifyContent: 'center', gap: 6 },
  track: { height: 4, borderRadius: 2, backgroundColor: color.quiet },
  share: { height: 4, borderRadius: 2 },
  counts: { gap: 6 },
  count: { flexBasis: '17%', flexGrow: 1, paddingHorizontal: 0 },
}));
