import { View } from 'react-native';
import { Page, Row, WorkNotice } from '../../components/common';
import { useHeardClip } from '../../hooks/useSpeechPlayer';
import { SPEECH } from '../../services/voice/making';
import {
  keepSpeed,
  seek,
  setSpeed,
  usePlayer,
} from '../../services/voice/playback';
import { startOf } from '../../services/voice/timeline';
import { themedStyles } from '../../theme';
import { ClipActions } from './ClipCard';
import { SpeedControl } from './SpeedControl';
import { SpokenText } from './SpokenText';
import { Transport } from './Transport';

/** A screen while it plays: the text fills it, above the controls. */
export function Listening({ title, toolbar, onSpeed }) {
  const styles = useStyles();
  const clip = useHeardClip();
  const text = usePlayer(state => state.text);
  const parts = usePlayer(state => state.parts);
  const speed = usePlayer(state => state.speed);
  const footer = (
    <>
      {clip && !clip.filePath ? (
        <WorkNotice kind={SPEECH} id={clip.id} />
      ) : null}
      <Transport />
      <SpeedControl
        plain
        speed={speed}
        onChange={next => {
          setSpeed(next);
          onSpeed(next);
        }}
        onCommit={keepSpeed}
      />
    </>
  );
  return (
    <Page
      scroll={false}
      title={title}
      actions={clip && <ClipActions clip={clip} />}
      footer={footer}
    >
      {toolbar ? <Row style={styles.toolbar}>{toolbar}</Row> : null}
      <View testID="spoken-text" style={styles.text}>
        <SpokenText
          follows
          text={text}
          parts={parts}
          onPress={part => seek(startOf(parts, part))}
        />
      </View>
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({
  toolbar: { justifyContent: 'center' },
  text: { flex: 1, paddingHorizontal: space.xs },
}));
