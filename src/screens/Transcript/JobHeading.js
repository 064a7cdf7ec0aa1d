import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { jobPrice } from '../../../core/prices';
import { Chip, Label, Row } from '../../components/common';
import { JobPill } from '../../components/library/JobPill';
import { usePreference } from '../../hooks/usePreference';
import { themedStyles } from '../../theme';
import { formatClock } from '../../utils/format';

export function JobHeading({ job, hasText }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const [jyutping, setJyutping] = usePreference('jyutping');
  return (
    <View style={styles.heading}>
      {/* A link stands in for the title until the server has found the video. */}
      <Label
        kind={job.title === job.sourceUrl ? 'strong' : 'hero'}
        role="heading"
      >
        {job.title}
      </Label>
      <Row spread style={styles.details}>
        <Row wrap style={styles.facts}>
          {job.durationSec > 0 && (
            <Label color="muted">
              {`${formatClock(job.durationSec)} · ${t('credits', { count: jobPrice(job.durationSec) })}`}
            </Label>
          )}
          <JobPill job={job} />
        </Row>
        {hasText && (
          <Chip
            role="switch"
            title={t('jyutping')}
            selected={jyutping}
            onPress={() => setJyutping(!jyutping)}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  heading: { gap: space.xs },
  details: { minHeight: size.touch },
  facts: { flex: 1 },
}));
