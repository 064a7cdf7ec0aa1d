import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/common';
import { useDesk, useEditor, usePlayer } from '../../../hooks/useDesk';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { PlayerFault } from '../player/Player';
import { DoubtButton } from '../ToolStrip';
import { Offers } from './Offers';

/** Sits on the keyboard while a line is being edited. */
export function EditBar({ lines }) {
  const { t } = useTranslation('transcript');
  const { editor, player, reveal } = useDesk();
  const isPlaying = usePlayer(({ playing }) => playing);
  const lineId = useEditor(({ line }) => line?.id);
  useEffect(() => reveal(lineId), [lineId, reveal]);
  const stop = () => {
    player.pause();
    editor.refocus();
  };
  return (
    <View style={styles.bar}>
      <PlayerFault />
      <Offers lines={lines} />
      <View style={styles.buttons}>
        <IconButton
          filled
          icon={isPlaying ? Pause : Play}
          iconSize={18}
          label={t(isPlaying ? 'pause' : 'replay')}
          onPress={isPlaying ? stop : editor.replay}
        />
        <IconButton
          icon={ChevronUp}
          label={t('previousLine')}
          onPress={() => editor.step(-1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('nextLine')}
          onPress={() => editor.step(1)}
        />
        {!useIsTablet() && <DoubtButton lines={lines} />}
        <View style={styles.fill} />
        <Button
          kind="quiet"
          title={t('done')}
          aria-label={t('endEditing')}
          onPress={() => editor.close()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -6, marginBottom: -2, marginHorizontal: -8 },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
