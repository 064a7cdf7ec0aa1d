import { Text } from 'react-native';
import { useTheme } from '../../theme';

/** All text. `kind` is a key of `theme.type`; `color` of `theme.color` or `theme.tone`. */
export function Label({ kind = 'body', color = 'text', style, ...rest }) {
  const theme = useTheme();
  const ink = theme.color[color] ?? theme.tone[color].text;
  return <Text style={[theme.type[kind], { color: ink }, style]} {...rest} />;
}
