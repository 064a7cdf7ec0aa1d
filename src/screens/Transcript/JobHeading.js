import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, Row, Touchable } from '../../components/common';
import { JobFacts } from '../../components/library/JobFacts';
import { useDesk } from '../../hooks/useDesk';
import { usePreference } from '../../hooks/usePreference';
import { inBackground } from '../../services/runner';
import { openVideo } from '../../services/transcript/quotes';
import { themedStyles, useTheme } from '../../theme';
import { SmallButton } from './SmallButton';

function Channel({ job }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const { player } = useDesk();
  const name = job.channel ?? t('openVideo');
  return (
    <Touchable
      role="link"
      accessibilityHint={t('openVideo')}
      style={styles.channel}
      onPress={() => inBackground(() => openVideo(job, player))}
    >
      <Label kind="strong" color="info" numberOfLines={1} style={styles.name}>
        {name}
      </Label>
      <ExternalLink size={15} color={useTheme().tone.info.text} />
    </Touchable>
  );
}

export function JobHeading({ job, hasText }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const [jyutping, setJyutping] = usePreference('jyutping');
  return (
    <View>
      {/* A link stands in for the title until the server has found the video. */}
      <Label
        kind={job.title === job.sourceUrl ? 'strong' : 'hero'}
        role="heading"
      >
        {job.title}
      </Label>
      <Row wrap style={styles.facts}>
        <JobFacts job={job} />
      </Row>
      <Row spread>
        {job.source === 'link' && job.durationSec > 0 && <Channel job={job} />}
        {hasText && (
          <SmallButton
            repeatable
            role="switch"
            title={t('jyutping')}
            aria-checked={jyutping}
            tone={jyutping ? 'info' : 'neutral'}
            onPress={() => setJyutping(!jyutping)}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  facts: { marginTop: space.xs },
  channel: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
}));
